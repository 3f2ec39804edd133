// A browser may load the page ahead of the tap; it is hidden until the user really opens it.
function submitWhenVisible() {
  if (document.visibilityState === 'visible') {
    document.removeEventListener('visibilitychange', submitWhenVisible);
    document.querySelector('form').submit();
  }
}

document.addEventListener('visibilitychange', submitWhenVisible);
submitWhenVisible();
