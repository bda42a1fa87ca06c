/** Closes the resource after `operation`. An error of `operation` takes precedence over an error of `close`. */
export async function runAndClose<Resource extends { close(): Promise<void> }, Result>(
  pendingResource: Promise<Resource>,
  operation: (resource: Resource) => Promise<Result>,
): Promise<Result> {
  const resource = await pendingResource;
  const result = await operation(resource).catch(async (error: unknown) => {
    await resource.close().catch(() => undefined);
    throw error;
  });
  await resource.close();
  return result;
}
