import type {ComponentProps} from 'react';

interface LayerProps extends ComponentProps<'section'> {
  label: string;
  /** A hidden layer stays mounted and keeps its size. */
  isVisible?: boolean;
}

/** A full-screen window of the simulated phone. */
export function Layer({label, isVisible = true, className = '', ...props}: LayerProps) {
  return (
    <section
      aria-label={label}
      aria-hidden={!isVisible}
      inert={!isVisible}
      className={`layer ${className}`}
      {...props}
    />
  );
}
