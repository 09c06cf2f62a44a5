// The page works without this script. It adds zone detection and keeps typed text when the day changes.
const zoneForm = document.getElementById('zone-form');
const zoneSelect = zoneForm.elements.tz;
const bookingForm = document.getElementById('booking-form');
const submitButton = document.getElementById('submit-button');
const notice = document.getElementById('notice');
const getPicker = (page = document) => page.getElementById('slot-picker');
let latestUrl;

function showNotice(name) {
  notice.textContent = notice.dataset[name];
  notice.scrollIntoView({ block: 'nearest' });
}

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

/** Resolves to the parsed page, or to the name of the notice for a temporary failure. */
async function fetchPage(url) {
  try {
    const response = await fetch(url);
    if (response.status === 429 || response.status >= 500) {
      return { noticeName: 'loadFailed' };
    }
    const html = await response.text();
    // The head's style has another nonce, so parsing it would violate this page's policy.
    const body = html.slice(html.indexOf('<body'));
    return { page: new DOMParser().parseFromString(body, 'text/html') };
  } catch {
    return { noticeName: 'offline' };
  }
}

async function loadPicker(url) {
  latestUrl = url;
  getPicker().ariaBusy = 'true';
  const { page, noticeName } = await fetchPage(url);
  if (url !== latestUrl) {
    return;
  }
  getPicker().ariaBusy = 'false';
  if (!page) {
    showNotice(noticeName);
  } else if (getPicker(page)) {
    notice.textContent = '';
    zoneSelect.replaceChildren(...page.querySelectorAll('option'));
    replacePicker(getPicker(page));
    history.replaceState(null, '', url);
  } else {
    location.assign(url);
  }
  zoneSelect.value = bookingForm.elements.tz.value;
}

const loadQuery = query => loadPicker(`${zoneForm.action}?${new URLSearchParams(query)}`);

bookingForm.addEventListener('click', event => {
  const link = event.target.closest('a[href]');
  if (link) {
    event.preventDefault();
    loadPicker(link.href);
  }
});
bookingForm.addEventListener('change', event => {
  // Clearing on a text field's change, which fires on blur, would move the button under the finger.
  if (event.target.name === 'start') {
    notice.textContent = '';
    updateSubmitButton();
  }
});
bookingForm.addEventListener('submit', event => {
  if (navigator.onLine) {
    submitButton.disabled = true;
    submitButton.textContent = submitButton.dataset.submitting;
  } else {
    event.preventDefault();
    showNotice('offline');
  }
});
zoneForm.addEventListener('change', () =>
  loadQuery({ date: bookingForm.elements.date.value, tz: zoneSelect.value }),
);
addEventListener('pageshow', updateSubmitButton);

const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
if (zoneForm.dataset.isDefault === 'true' && timeZone !== zoneSelect.value) {
  loadQuery({ tz: timeZone });
}
