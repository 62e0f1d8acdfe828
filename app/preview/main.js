// A wide window shows the app in a phone's frame, beside the demo's controls.
if (window === window.top && window.innerWidth >= 820) import('./desk');
else import('./runApp');
