// The page works without this script. It adds zone detection and keeps typed text when the day changes.
const zoneForm = document.getElementById('zone-form');
const bookingForm = document.getElementById('booking-form');
const submitButton = document.getElementById('submit-button');
const notice = document.getElementById('notice');
const getPicker = (page = document) => page.getElementById('slot-picker');
let latestUrl;

function updateSubmitButton() {
  const { idle, selected } = submitButton.dataset;
  const time = bookingForm.querySelector(':checked')?.parentNode.textContent;
  submitButton.disabled = false;
  submitButton.textContent = time
    ? selected.replace('{day}', getPicker().dataset.dayLabel).replace('{time}', time)
    : idle;
}

function replacePicker(picker) {
  const start = new FormData(bookingForm).get('start');
  const focusedElement = getPicker().querySelector(':focus');
  getPicker().replaceWith(picker);
  picker.querySelector(`[value="${start}"]`)?.click();
  if (focusedElement) {
    (document.getElementById(focusedElement.id) ?? picker).focus();
  }
  updateSubmitButton();
}

async function loadPicker(url) {
  latestUrl = url;
  getPicker().ariaBusy = 'true';
  const html = await fetch(url)
    .then(response => response.text())
    .catch(() => null);
  if (url !== latestUrl) {
    return;
  }
  getPicker().ariaBusy = 'false';
  notice.textContent = html === null ? notice.dataset.offline : '';
  // The head's style has another nonce, so parsing it would violate this page's policy.
  const body = html?.slice(html.indexOf('<body')) ?? '';
  const picker = getPicker(new DOMParser().parseFromString(body, 'text/html'));
  if (picker) {
    replacePicker(picker);
    history.replaceState(null, '', url);
  } else if (html !== null) {
    location.assign(url);
  }
  zoneForm.elements.tz.value = bookingForm.elements.tz.value;
}

const loadQuery = query => loadPicker(`${zoneForm.action}?${new URLSearchParams(query)}`);

bookingForm.addEventListener('click', event => {
  const link = event.target.closest('a[href]');
  if (link) {
    event.preventDefault();
    loadPicker(link.href);
  }
});
bookingForm.addEventListener('change', updateSubmitButton);
bookingForm.addEventListener('submit', event => {
  if (navigator.onLine) {
    submitButton.disabled = true;
    submitButton.textContent = submitButton.dataset.submitting;
  } else {
    event.preventDefault();
    notice.textContent = notice.dataset.offline;
    notice.scrollIntoView();
  }
});
zoneForm.addEventListener('change', event =>
  loadQuery({ date: bookingForm.elements.date.value, tz: event.target.value }),
);
addEventListener('pageshow', updateSubmitButton);

const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
if (zoneForm.dataset.isDefault === 'true' && timeZone !== zoneForm.elements.tz.value) {
  loadQuery({ tz: timeZone });
}
