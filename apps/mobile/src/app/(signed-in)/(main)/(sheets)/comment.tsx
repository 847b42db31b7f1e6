export { CommentScreen as default } from '../../../../features/human-coaching/review/comment-screen.tsx';
