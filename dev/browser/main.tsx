import { createRoot } from 'react-dom/client';

// The desk shows this same page in a frame of a phone's size, where it is the app alone.
const wide = matchMedia('(min-width: 760px)').matches;
const Page = wide ? (await import('./desk')).Desk : (await import('./phone')).Phone;

createRoot(document.getElementById('root') as HTMLElement).render(<Page />);
