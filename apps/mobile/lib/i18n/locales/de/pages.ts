export const pages = {
  position: 'Seite {{pageNumber}} von {{pageCount}}',
  openPage: 'Seite {{pageNumber}} vergrößern',
  pageImage: 'Bild von Seite {{pageNumber}}',
  previousPage: 'Vorherige Seite',
  nextPage: 'Nächste Seite',
  zoomHint: 'Zum Zoomen doppelt tippen',
  deleted: {
    title: 'Nach Erstattung gelöscht',
    message: 'Zum Schutz deiner Daten entfernen wir die Seiten 24 Stunden nach der Auszahlung.',
  },
  missing: {
    title: 'Noch keine Seiten',
    message: 'Zu dieser Rechnung wurde noch keine Seite hochgeladen.',
  },
};
