// The native module beneath XMLHttpRequest. The calls and events are those of RCTNetworking.ios.js,
// RCTNetworking.android.js and XMLHttpRequest.js in node_modules/react-native/Libraries/Network.
import { Platform } from 'react-native';

const API_URL = `${process.env.EXPO_PUBLIC_API_URL}/api/v1`;

const findContentType = (headers) =>
  Object.entries(headers).find(([name]) => name.toLowerCase() === 'content-type')?.[1];

function convertBody({ string, formData: parts }, headers) {
  if (!parts) return string;
  // On Android, NetworkingModule.kt passes the header to OkHttp, which accepts only multipart types.
  const contentType = findContentType(headers) ?? 'multipart/form-data';
  if (Platform.OS === 'android' && !contentType.startsWith('multipart/')) {
    throw new Error(`multipart != ${contentType}`);
  }
  const body = new FormData();
  parts.forEach(({ fieldName, string, uri, name, type }) =>
    body.append(fieldName, string ?? { uri, name, type }),
  );
  return body;
}

async function fetchResponse(phone, { method, url, headers, data }) {
  if (!phone.isConnected) throw new Error('The Internet connection appears to be offline.');
  const [path, query] = url.replace(API_URL, '').split('?');
  const params = Object.fromEntries(new URLSearchParams(query));
  const config = { method, url: path, params, headers, data: convertBody(data ?? {}, headers) };
  return phone.server.handleRequest(config).catch((error) => {
    if (!error.response) throw error;
    return { status: error.response.status, data: JSON.stringify(error.response.data) };
  });
}

export function createNetworkingModule(phone, emitEvent) {
  let lastRequestId = 0;

  async function sendRequest(requestId, request) {
    try {
      const { status, data } = await fetchResponse(phone, request);
      const headers = { 'Content-Type': 'application/json' };
      emitEvent('didReceiveNetworkResponse', [requestId, status, headers, request.url]);
      emitEvent('didReceiveNetworkData', [requestId, status === 204 ? '' : data]);
      emitEvent('didCompleteNetworkResponse', [requestId, null, false]);
    } catch (error) {
      emitEvent('didCompleteNetworkResponse', [requestId, error.message, false]);
    }
  }

  return {
    abortRequest() {},
    sendRequest: Platform.select({
      ios(request, onRequestId) {
        lastRequestId += 1;
        onRequestId(lastRequestId);
        sendRequest(lastRequestId, request);
      },
      android(method, url, requestId, headerPairs, data) {
        sendRequest(requestId, { method, url, headers: Object.fromEntries(headerPairs), data });
      },
    }),
  };
}
