/**
 * wagmi-charts forwards its documented `isTransitionEnabled` option to the SVG path. A native view ignores it,
 * but React DOM logs an error about the unknown attribute.
 */
export function ignoreChartPropWarning(): void {
  const logError = console.error;
  console.error = (format: unknown, ...values: unknown[]) => {
    const isChartPropWarning =
      typeof format === 'string' &&
      format.startsWith('React does not recognize') &&
      values[0] === 'isTransitionEnabled';
    if (!isChartPropWarning) logError(format, ...values);
  };
}
