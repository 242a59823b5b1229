export const pages = {
  position: 'Page {{pageNumber}} of {{pageCount}}',
  openPage: 'Enlarge page {{pageNumber}}',
  pageImage: 'Picture of page {{pageNumber}}',
  previousPage: 'Previous page',
  nextPage: 'Next page',
  zoomHint: 'Pinch or double-tap to zoom',
  deleted: {
    title: 'Deleted after reimbursement',
    message: 'To protect your data, we remove the pages 24 hours after the payment.',
  },
  missing: { title: 'No pages yet', message: 'No page of this invoice has been uploaded yet.' },
};
