import type {ReactNode} from 'react';

interface DialogProps<Answer> {
  prompt: {answer(answer: Answer): void; dismiss(): void};
  title: string;
  /** The answer that each button gives, by the button's label. */
  answers: Record<string, NoInfer<Answer>>;
  children?: ReactNode;
}

export function Dialog<Answer>({prompt, title, answers, children}: DialogProps<Answer>) {
  return (
    <div className="layer scrim">
      <div className="layer" onClick={prompt.dismiss} />
      <div role="dialog" aria-label={title} className="dialog">
        <h2>{title}</h2>
        {children}
        {Object.entries(answers).map(([label, answer]) => (
          <button key={label} className="dialog-button" onClick={() => prompt.answer(answer)}>
            {label}
          </button>
        ))}
      </div>
    </div>
  );
}
