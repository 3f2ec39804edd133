/** Join the truthy arguments into one `className` value. */
export function joinClassNames(...classNames) {
  return classNames.filter(Boolean).join(' ');
}
