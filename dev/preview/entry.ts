const container = document.getElementById('root');
if (!container) {
  throw new Error('index.html has no element with id="root"');
}

// A wide window shows the panel, whose phone-sized iframe loads this page again. The app therefore
// always has a window of its own, as modals and `useWindowDimensions` expect.
const wideWindowQuery = window.matchMedia('(min-width: 860px) and (min-height: 500px)');

wideWindowQuery.addEventListener('change', () => window.location.reload());

if (wideWindowQuery.matches) {
  void import('./panel/PreviewPage').then(({ renderPreviewPage }) => renderPreviewPage(container));
} else {
  void import('./main').then(({ startApp }) => startApp(container));
}
