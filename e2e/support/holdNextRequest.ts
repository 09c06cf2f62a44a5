/** Resolves to the route of the next request to `path`, which stays pending until the test settles it. */
export function holdNextRequest(device, path) {
  return new Promise(resolve => device.page.route(`**${path}`, resolve, { times: 1 }));
}
