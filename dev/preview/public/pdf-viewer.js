import { getDocument } from '/pdfjs/pdfjs.mjs';

const query = new URLSearchParams(window.location.search);

function sendToApp(eventType, detail) {
  window.frameElement.dispatchEvent(new window.CustomEvent(eventType, { detail }));
}

/** Appends a canvas of the page's proportions, and draws the page when it nears the viewport. */
function appendPage(page) {
  const { width, height } = page.getViewport({ scale: 1 });
  const canvas = document.createElement('canvas');
  canvas.style.aspectRatio = `${width} / ${height}`;
  document.body.append(canvas);
  const observer = new window.IntersectionObserver(
    entries => {
      if (entries.some(entry => entry.isIntersecting)) {
        observer.disconnect();
        const scale = (canvas.clientWidth / width) * window.devicePixelRatio;
        drawPage(page, canvas, scale).catch(() => sendToApp('pdferror'));
      }
    },
    { root: document, rootMargin: '100%' },
  );
  observer.observe(canvas);
  return canvas;
}

async function drawPage(page, canvas, scale) {
  const viewport = page.getViewport({ scale });
  Object.assign(canvas, { width: viewport.width, height: viewport.height });
  await page.render({ canvas, viewport }).promise;
  const { items } = await page.getTextContent();
  Object.assign(canvas, { role: 'img', ariaLabel: items.map(item => item.str).join(' ') });
}

async function showDocument(url, initialPage) {
  const pdf = await getDocument({ url }).promise;
  const pageCount = pdf.numPages;
  const pages = await Promise.all(
    Array.from({ length: pageCount }, (_, index) => pdf.getPage(index + 1)),
  );
  const canvases = pages.map(appendPage);
  const reportPosition = () => {
    const index = canvases.findLastIndex(
      canvas => canvas.getBoundingClientRect().top < window.innerHeight / 3,
    );
    sendToApp('pagechange', { page: index + 1, pageCount });
  };
  window.scrollTo(
    0,
    canvases[Math.min(initialPage, pageCount) - 1].offsetTop - canvases[0].offsetTop,
  );
  window.addEventListener('scroll', reportPosition);
  reportPosition();
}

showDocument(query.get('uri'), Number(query.get('page'))).catch(() => sendToApp('pdferror'));
