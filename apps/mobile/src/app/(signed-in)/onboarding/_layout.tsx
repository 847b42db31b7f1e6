export { AppStack as default } from '../../../navigation/app-stack.tsx';
