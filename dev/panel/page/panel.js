const POLL_INTERVAL_MS = 1000;

const appFrame = document.querySelector('iframe');
const faultSwitches = [...document.querySelectorAll('input')];
let renderedMessagesJson;

function postFaults() {
  const faults = Object.fromEntries(faultSwitches.map(({ name, checked }) => [name, checked]));
  appFrame.contentWindow.postMessage({ type: 'setFaults', faults }, '*');
}

function createMessageItem({ recipient, code, text }) {
  const item = document.createElement('li');
  const content = document.createElement(code ? 'strong' : 'p');
  content.textContent = code ?? text;
  item.append(recipient, content);
  return item;
}

async function refreshMessages() {
  const messagesJson = await (await fetch('/messages')).text();
  // Rendering again would clear a code that is selected for copying.
  if (messagesJson === renderedMessagesJson) return;
  renderedMessagesJson = messagesJson;
  document
    .querySelector('#messages')
    .replaceChildren(...JSON.parse(messagesJson).map(createMessageItem));
}

appFrame.addEventListener('load', postFaults);
document.addEventListener('change', postFaults);
document.querySelector('#tap-reminder').addEventListener('click', () => {
  appFrame.contentWindow.postMessage({ type: 'tapReminder' }, '*');
});
setInterval(refreshMessages, POLL_INTERVAL_MS);
