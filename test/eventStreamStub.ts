/** Replaces the transport of react-native-sse. Returns the connections, in the order in which they open. */
export function createEventStreamStub() {
  const connections: FakeXmlHttpRequest[] = [];

  class FakeXmlHttpRequest {
    static LOADING = 3;
    static DONE = 4;
    readyState = FakeXmlHttpRequest.LOADING;
    status = 200;
    responseText = '';
    url = '';
    headers: Record<string, string> = {};
    isAborted = false;
    onreadystatechange = () => {};
    onerror = () => {};

    open(_method: string, url: string) {
      this.url = url;
    }

    setRequestHeader(name: string, value: string) {
      this.headers[name] = value;
    }

    send() {
      connections.push(this);
    }

    abort() {
      this.isAborted = true;
    }

    emitEvent(name: string, data: object) {
      this.responseText += `event:${name}\ndata:${JSON.stringify(data)}\n\n`;
      this.onreadystatechange();
    }
  }

  Object.assign(globalThis, {XMLHttpRequest: FakeXmlHttpRequest});
  return connections;
}
