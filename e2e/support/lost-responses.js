/** Lets the page's next `method` request to `path` reach the server, and drops its response. */
export async function loseNextResponse(page, path, method = 'POST') {
  let isLost = false;
  await page.route(`**/api/v1${path}`, async (route) => {
    if (isLost || route.request().method() !== method) return route.fallback();
    isLost = true;
    await route.fetch();
    return route.abort();
  });
}
