export { ThreadScreen as default } from '../../../../features/human-coaching/thread/thread-screen.tsx';
