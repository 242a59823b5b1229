export const scan = {
  title: 'Seite {{pageNumber}} von max. {{maxPageCount}}',
  retakeTitle: 'Seite {{pageNumber}} ersetzen',
  edgeHint: 'Alle vier Ecken in den Rahmen',
  fullHint: 'Alle 5 Seiten sind da. Tippe auf Fertig.',
  shutter: 'Foto aufnehmen',
  turnTorchOn: 'Licht einschalten',
  turnTorchOff: 'Licht ausschalten',
  gallery: 'Galerie',
  pdf: 'PDF',
  chooseFromGallery: 'Aus Galerie wählen',
  finish: 'Fertig ({{count}})',
  openPages_one: '{{count}} Seite prüfen',
  openPages_other: '{{count}} Seiten prüfen',
  checkPages: 'Ist alles gut lesbar?',
  retake: 'Neu aufnehmen',
  cancelRetake: 'Seite behalten',
  removePage: 'Seite entfernen',
  permissionDenied: {
    title: 'Kein Kamerazugriff',
    message:
      'Salbei braucht die Kamera, um deine Rechnung zu fotografieren. Erlaube sie in den Einstellungen oder wähle ein vorhandenes Foto.',
    action: 'Einstellungen öffnen',
  },
  cameraFailed: {
    title: 'Die Kamera startet nicht',
    message:
      'Vielleicht nutzt sie gerade eine andere App. Versuche es erneut oder wähle ein vorhandenes Foto.',
    action: 'Erneut versuchen',
  },
  leave: {
    title: 'Scan verlassen?',
    keep: 'Später fortsetzen',
    keepDescription: 'Deine Seiten bleiben auf diesem Handy.',
    discard: 'Scan verwerfen',
  },
  resume: {
    title: 'Scan fortsetzen?',
    message_one:
      'Eine Seite deines letzten Scans ist noch da. Sie bleibt auch, wenn du neu beginnst.',
    message_other:
      '{{count}} Seiten deines letzten Scans sind noch da. Sie bleiben auch, wenn du neu beginnst.',
    confirm: 'Scan fortsetzen',
    cancel: 'Neuen Scan beginnen',
  },
  failures: {
    captureFailed: 'Das Foto hat nicht geklappt. Bitte versuche es noch einmal.',
    photoUnreadable:
      'Ein Foto ließ sich nicht öffnen. Bitte wähle ein anderes Bild oder nimm ein neues auf.',
    pdfUnreadable: 'Dieses PDF ließ sich nicht öffnen. Bitte wähle eine andere Datei.',
    pdfTooLarge: 'Dieses PDF ist größer als 7 MB. Bitte fotografiere die Rechnung stattdessen.',
    pdfWithPhotos: 'Ein PDF lässt sich nicht mit Fotos kombinieren. Entferne zuerst die Fotos.',
    tooManyPages: 'Eine Rechnung kann bis zu 5 Seiten haben. Weitere Fotos kommen nicht dazu.',
    saveFailed:
      'Das Speichern hat nicht geklappt. Gib Speicherplatz auf deinem Handy frei und versuche es erneut.',
  },
};
