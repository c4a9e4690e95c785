/** `labels` maps each value to its text. */
export function Segments({name, label, labels, value, onChange}) {
  return (
    <fieldset class="segments" aria-label={label}>
      {Object.entries(labels).map(([optionValue, text]) => (
        <label key={optionValue}>
          <input
            type="radio"
            name={name}
            checked={optionValue === value}
            onChange={() => onChange(optionValue)}
          />
          <span>{text}</span>
        </label>
      ))}
    </fieldset>
  );
}

export const Icon = ({path}) => (
  <svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
    <path d={path} />
  </svg>
);

export const IconButton = ({label, path, ...props}) => (
  <button type="button" aria-label={label} title={label} {...props}>
    <Icon path={path} />
  </button>
);

/** An item of a `dl`. `children` replace `value`. */
export const Metric = ({label, value, detail, isWarning, children, ...props}) => (
  <div {...props}>
    <dt class="caption">{label}</dt>
    <dd>
      {children ?? <b>{value}</b>}
      {detail && <p class={isWarning ? 'caption warning' : 'caption'}>{detail}</p>}
    </dd>
  </div>
);

/** The live region stays in the accessibility tree while it is empty. */
export const Notice = ({title, text}) => (
  <div class="notice" role="status">
    {title && <strong>{title}</strong>}
    {title && <p>{text}</p>}
  </div>
);

export const Card = ({title, note, children}) => (
  <section class="card" aria-label={title}>
    <div class="card-header">
      <h2>{title}</h2>
      <p class="caption">{note}</p>
    </div>
    {children}
  </section>
);
