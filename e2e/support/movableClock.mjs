// Loaded into a server before its own code, so that a test can say what time it is there.
const realNow = Date.now;
let shiftMs = 0;

Date.now = () => realNow() + shiftMs;

process.on('message', (now) => {
  shiftMs = now - realNow();
  process.send('set');
});
process.channel?.unref();
