/** Lets the page's next POST to `path` reach the server, and drops its response. */
export async function loseNextResponse(page, path) {
  let isLost = false;
  await page.route(`**/api/v1${path}`, async (route) => {
    if (isLost || route.request().method() !== 'POST') return route.fallback();
    isLost = true;
    await route.fetch();
    return route.abort();
  });
}
