export const consoleStyles = `
* { box-sizing: border-box }
body { margin: 0; min-height: 100vh; font: 15px/1.45 system-ui, sans-serif; color: #000;
  background: linear-gradient(#fff176, #fff9c4 160px, #fff 640px) no-repeat }
main a { display: inline-block; min-width: 44px; margin-block: -12px; padding-block: 12px; color: #001f3f }
.transcript a { display: block; margin: 0 }
header { display: flex; flex-wrap: wrap; align-items: center; gap: 8px 20px; padding: 8px 24px; background: #001f3f; color: #fff }
header strong { font-size: 20px; color: #ffd700 }
nav { display: flex; flex: 1; flex-wrap: wrap; gap: 2px }
nav a { padding: 12px 10px; border-radius: 8px; color: #fff; font-weight: 600; text-decoration: none }
nav a[aria-current] { background: #ffc107; color: #000 }
main { display: grid; gap: 16px; max-width: 1180px; margin: 0 auto; padding: 24px }
main.narrow { max-width: 460px }
h1, h2, p, dl, dd { margin: 0 }
h2 { font-size: 18px }
section { display: grid; align-content: start; gap: 12px; min-width: 0; padding: 20px; border: 1px solid #e0e0e0; border-radius: 16px;
  background: #fff; box-shadow: 0 2px 4px #0000001a; overflow-wrap: break-word }
.columns { display: grid; grid-template-columns: minmax(0, 2fr) minmax(0, 1fr); align-items: start; gap: 16px }
.pile { display: grid; gap: 16px }
@media (max-width: 800px) { .columns { grid-template-columns: minmax(0, 1fr) } section { overflow-x: auto } }
table { width: 100%; border-collapse: collapse }
th, td { padding: 10px 8px; text-align: left; vertical-align: baseline }
td { border-top: 1px solid #e0e0e0 }
td form + form { margin-top: 8px }
th, small, dt { color: #5c5c5c; font-size: 13px }
small { display: block }
dd { margin-bottom: 8px; font-weight: 600 }
form { display: flex; flex-wrap: wrap; align-items: end; gap: 8px }
label { display: grid; flex: 1 1 170px; gap: 4px; font-size: 13px; font-weight: 600 }
label:has(textarea), form [role=alert] { flex-basis: 100% }
input, select, textarea, button { min-height: 44px; padding: 8px 12px; border: 1px solid #767676; border-radius: 8px;
  background: #fff; color: #000; font: 15px system-ui, sans-serif }
input, select, textarea { width: 100% }
button { border: 0; background: #f6b432; font-weight: 700; cursor: pointer }
button:disabled { opacity: .5 }
button.quiet { background: #f0f0f0 }
.badge { display: inline-block; margin: 2px 4px 2px 0; padding: 2px 10px; border-radius: 12px; background: #f0f0f0; font-size: 13px; font-weight: 600 }
.badge.success, [role=alert].success { background: #e8f5e9; color: #256b29 }
.badge.warning { background: #fff3e0; color: #7a4a00 }
.badge.danger, button.danger, [role=alert] { background: #ffebee; color: #b71c1c }
[role=alert] { padding: 10px 12px; border-radius: 8px }
[role=alert]:empty { display: none }
.actions { display: flex; flex-wrap: wrap; gap: 8px }
.scroller { display: flex; flex-direction: column-reverse; max-height: 55vh; overflow-y: auto }
.transcript { display: grid; justify-items: start; gap: 8px; margin: 0; padding: 0; list-style: none }
.transcript li { max-width: 85%; padding: 8px 12px; border-radius: 12px; background: #f5f5f5; white-space: pre-wrap; overflow-wrap: anywhere }
.transcript .ours { justify-self: end; background: #fffacd }
.transcript .flagged { border: 2px solid #b71c1c; background: #ffebee }
.transcript img { display: block; max-width: 100%; max-height: 280px }
`;
