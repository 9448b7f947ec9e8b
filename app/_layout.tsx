import '../global.css';

export { App as default } from '../components/shell/App';
export { CrashedApp as ErrorBoundary } from '../components/shell/CrashedScreen';
