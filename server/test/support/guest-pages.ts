import { parseHTML } from 'linkedom';

export function findElements(response, selector) {
  return [...parseHTML(response.text).document.querySelectorAll(selector)];
}

export function listTexts(response, selector) {
  return findElements(response, selector).map(element => element.textContent.trim());
}

export function getLinkPage(server, link, query = {}, acceptLanguage = 'en-GB') {
  return server.http
    .get(`/booking/${link.slug}`)
    .query(query)
    .set('Accept-Language', acceptLanguage);
}
