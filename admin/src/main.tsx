import { createRoot } from 'react-dom/client';
import { HashRouter } from 'react-router';
import { Console } from './Console';
import './theme.css';

const root = document.getElementById('root');
if (!root) throw new Error('index.html has no #root');

createRoot(root).render(
  <HashRouter>
    <Console />
  </HashRouter>,
);
