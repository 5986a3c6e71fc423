import ui from './ui.module.css';

export function Fault({ error }: { error: Error | null }) {
  if (!error) return null;
  return (
    <p role="alert" className={ui.fault}>
      {error.message}
    </p>
  );
}
