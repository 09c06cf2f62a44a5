const STATUS_POLL_INTERVAL_MS = 1000;

async function fetchJson(path, options) {
  return (await fetch(window.apiUrl + path, options)).json();
}

async function signInAs(email) {
  const session = await fetchJson(`/dev/sessions/${email}`, { method: 'POST' });
  window.localStorage.setItem('session', JSON.stringify({ ...session, serverUrl: window.apiUrl }));
  document.querySelector('iframe').contentWindow.location.reload();
}

async function refreshStatus() {
  const status = await fetchJson('/dev/status');
  document.getElementById('latest-code').textContent = status.latestCode ?? 'none yet';
  document.getElementById('fake-ai-notice').hidden = !status.isAiFake;
  return status;
}

document.querySelector('details').open = window.innerWidth > 760;
const { testLogins } = await refreshStatus();
for (const email of testLogins) {
  const button = document.createElement('button');
  button.textContent = `Sign in as ${email}`;
  button.addEventListener('click', () => signInAs(email));
  document.getElementById('test-logins').append(button);
}
const googleAccountInput = document.getElementById('google-account');
googleAccountInput.placeholder = testLogins[0];
googleAccountInput.value = window.localStorage.getItem('googleAccount') ?? '';
googleAccountInput.addEventListener('input', () =>
  window.localStorage.setItem('googleAccount', googleAccountInput.value),
);
setInterval(refreshStatus, STATUS_POLL_INTERVAL_MS);
