/* global document, location, RTCPeerConnection, window */
import { io } from './socket.js';

const byId = id => document.getElementById(id);
const socket = io('/call', {
  transports: ['websocket'],
  auth: { ticket: location.hash.slice(1) },
  reconnectionAttempts: 8,
});
let seat;
let media;
let peer;
let over = false;
/** Counts offers, so that a late answer or candidate of an earlier one is dropped. */
let round = 0;

function show(state) {
  document.body.className = over ? 'over' : state;
  for (const line of document.querySelectorAll('[data-state]')) {
    line.hidden = line.dataset.state !== state;
  }
}

const releaseDevices = () => media?.getTracks().forEach(track => track.stop());

/** Stops for good, and tells the app why. */
function finish(state) {
  if (over) return;
  over = true;
  peer?.close();
  releaseDevices();
  socket.close();
  show(state);
  window.ReactNativeWebView?.postMessage(state);
}

const send = signal => socket.emit('signal', { ...signal, round });

function newPeer() {
  peer?.close();
  peer = new RTCPeerConnection({ iceServers: seat.iceServers });
  for (const track of media.getTracks()) peer.addTrack(track, media);
  peer.onicecandidate = ({ candidate }) => candidate && send({ candidate });
  peer.ontrack = ({ streams }) => (byId('remote').srcObject = streams[0]);
  peer.onconnectionstatechange = ({ target: { connectionState } }) => {
    if (connectionState === 'failed') finish('failed');
    else show(connectionState === 'connected' ? 'connected' : 'connecting');
  };
}

async function describe() {
  await peer.setLocalDescription();
  send({ description: peer.localDescription });
}

// Each side says hello on arriving. Only the clinician makes offers, so two never cross.
async function receive({ hello, bye, description, candidate, round: theirs }) {
  if (over || !media) return;
  if (bye) {
    peer?.close();
    byId('remote').srcObject = null;
    show('left');
  } else if (hello && seat.side === 'member') {
    send({ hello });
  } else if (hello) {
    round += 1;
    newPeer();
    if (!media.getVideoTracks().length) peer.addTransceiver('video', { direction: 'recvonly' });
    await describe();
  } else if (description?.type === 'offer') {
    round = theirs;
    newPeer();
    await peer.setRemoteDescription(description);
    await describe();
  } else if (theirs === round && peer?.signalingState !== 'closed') {
    await (description
      ? peer?.setRemoteDescription(description)
      : peer?.addIceCandidate(candidate));
  }
}

/** Someone without a camera, or who refused it, can still talk. */
async function openDevices() {
  const ask = video => navigator.mediaDevices.getUserMedia({ audio: true, video });
  media = await ask({ facingMode: 'user' }).catch(() => ask(false));
  if (over) releaseDevices();
  byId('local').srcObject = media;
  for (const kind of ['audio', 'video']) {
    const track = media.getTracks().find(each => each.kind === kind);
    const button = byId(kind);
    button.disabled = !track;
    button.setAttribute('aria-pressed', !track);
    button.onclick = () => {
      track.enabled = !track.enabled;
      button.setAttribute('aria-pressed', !track.enabled);
    };
  }
}

async function enter(admission) {
  seat = admission;
  socket.auth.ticket = seat.ticket;
  if (!media) await openDevices().catch(() => finish('noDevices'));
  if (over) return;
  if (peer?.connectionState !== 'connected') show('waiting');
  send({ hello: true });
}

/** Steps run one at a time, so that a candidate never overtakes its description. */
let steps = Promise.resolve();
const inTurn = step => message => {
  steps = steps.then(() => step(message)).catch(() => finish('failed'));
};

socket.on('admitted', inTurn(enter));
socket.on('signal', inTurn(receive));
socket.on('connect_error', ({ message }) => {
  if (!socket.active) finish(message === 'refused' ? 'refused' : 'failed');
});
socket.on('disconnect', reason => reason === 'io server disconnect' && finish('ended'));
socket.io.on('reconnect_failed', () => peer?.connectionState !== 'connected' && finish('failed'));
byId('hangUp').onclick = () => finish('hungUp');
show('connecting');
