export const uploads = {
  newScan: 'Neuer Scan',
  newPages: 'Neue Seiten',
  pdf: 'PDF',
  page: 'Seite {{pageNumber}}',
  pageCount_one: '{{count}} Seite',
  pageCount_other: '{{count}} Seiten',
  rowStatus: {
    unfinished: 'Noch nicht fertig',
    waiting: 'Wartet auf Upload',
    uploading: 'Wird hochgeladen',
    extracting: 'Wird gelesen',
    refused: 'Nicht angenommen',
  },
  pageStatus: {
    waiting: 'Auf dem Handy gespeichert',
    running: '{{percent}} % hochgeladen',
    done: 'Hochgeladen',
    refused: 'Nicht angenommen',
  },
  extractionStep: { title: 'Rechnung lesen', subtitle: 'Betrag, Praxis und Datum' },
  summary: {
    waiting: {
      title: 'Wartet auf Upload',
      message:
        'Dein Scan ist sicher gespeichert. Wir versuchen es weiter, solange Salbei geöffnet ist.',
    },
    uploading: {
      title: 'Wird hochgeladen',
      message: 'Du musst hier nicht warten. Der Upload läuft weiter, solange Salbei geöffnet ist.',
    },
    extracting: {
      title: 'Wir lesen deine Rechnung',
      message: 'Das dauert ein paar Sekunden. Danach kannst du die Angaben prüfen.',
    },
    refused: {
      title: 'Scan nicht angenommen',
      message: 'Er bleibt auf diesem Handy, bis du ihn korrigierst oder verwirfst.',
    },
  },
  pagesReplaced:
    'Diese Rechnung hat inzwischen andere Seiten, vermutlich von einem anderen Handy. Versuchst du es erneut, ersetzt dieser Scan sie. Willst du sie behalten, verwirf ihn.',
  retryNow: 'Jetzt versuchen',
  reviewLater: 'Später prüfen',
  replacePage: 'Seite {{pageNumber}} ersetzen',
  replacePdf: 'PDF ersetzen',
  discard: {
    action: 'Scan verwerfen',
    title: 'Diesen Scan verwerfen?',
    message:
      'Seine Seiten werden von diesem Handy gelöscht. Das lässt sich nicht rückgängig machen.',
    replacementWarning:
      'Die bisherigen Seiten dieser Rechnung wurden vielleicht schon ersetzt. Fehlen danach Seiten, scanne sie neu.',
    confirm: 'Verwerfen',
  },
  completed: { message: 'Dein Scan ist bereit zum Prüfen.', action: 'Prüfen' },
};
