/** Makes the server appear to have other settings. Call it before opening the app. */
export function overrideCapabilities(page, capabilities) {
  return page.route('**/capabilities', async route => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...capabilities } });
  });
}
