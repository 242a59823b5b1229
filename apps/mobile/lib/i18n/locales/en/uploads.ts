export const uploads = {
  newScan: 'New scan',
  newPages: 'New pages',
  pdf: 'PDF',
  page: 'Page {{pageNumber}}',
  pageCount_one: '{{count}} page',
  pageCount_other: '{{count}} pages',
  rowStatus: {
    unfinished: 'not finished yet',
    waiting: 'waiting to upload',
    uploading: 'uploading',
    extracting: 'being read',
    refused: 'not accepted',
  },
  pageStatus: {
    waiting: 'Saved on this phone',
    running: '{{percent}}% uploaded',
    done: 'Uploaded',
    refused: 'Not accepted',
  },
  extractionStep: { title: 'Read the invoice', subtitle: 'Amount, provider and date' },
  summary: {
    waiting: {
      title: 'Your scan is waiting to upload',
      message: 'It is safe on this phone. We keep trying while Salbei is open.',
    },
    uploading: {
      title: 'Uploading your scan',
      message: 'You don’t have to wait here. The upload continues while Salbei is open.',
    },
    extracting: {
      title: 'Reading your invoice',
      message: 'This takes a few seconds. Then you can check the details.',
    },
    refused: {
      title: 'Scan not accepted',
      message: 'It stays on this phone until you correct or discard it.',
    },
  },
  pagesReplaced:
    'This invoice has been given other pages in the meantime, probably from another phone. If you try again, this scan replaces them. To keep them, discard this scan.',
  retryNow: 'Try now',
  reviewLater: 'Review later',
  replacePage: 'Replace page {{pageNumber}}',
  replacePdf: 'Replace PDF',
  discard: {
    action: 'Discard scan',
    title: 'Discard this scan?',
    message: 'Its pages are deleted from this phone. This can’t be undone.',
    replacementWarning:
      'This invoice’s earlier pages may already have been replaced. If any are missing afterwards, scan it again.',
    confirm: 'Discard',
  },
  completed: { message: 'Your scan is ready to review.', action: 'Review' },
};
