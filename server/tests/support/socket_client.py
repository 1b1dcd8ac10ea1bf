import json

import websocket

# Below the server's ping interval, since each ping would restart the timeout.
RECEIVE_TIMEOUT_SECONDS = 20


class SocketClient:
    """A device's connection to a live server."""

    def __init__(self, server, access_token, **options):
        header = [f"Authorization: Bearer {access_token}"] if access_token else []
        self.websocket = websocket.create_connection(
            f"ws://127.0.0.1:{server.port}/socket",
            header=header,
            timeout=RECEIVE_TIMEOUT_SECONDS,
            skip_utf8_validation=True,
            **options,
        )

    def send_frame(self, **frame):
        self.websocket.send(json.dumps(frame))

    def receive_frame(self, *frame_types):
        """Return the next frame of one of the types, and discard those before it."""
        while True:
            frame = json.loads(self.websocket.recv())
            if frame["type"] in frame_types:
                return frame

    def receive_pending_frames(self):
        """Return every frame that the server had queued before this call."""
        self.send_frame(type="ping")
        frames = []
        while (frame := json.loads(self.websocket.recv()))["type"] != "pong":
            frames.append(frame)
        return frames

    def receive_close_code(self):
        while True:
            frame = self.websocket.recv_frame()
            if frame.opcode == websocket.ABNF.OPCODE_CLOSE:
                return int.from_bytes(frame.data[:2])

    def join_channel(self, event):
        self.send_frame(type="join", channelId=str(event.id))
        return self.receive_frame("joined", "error")

    def post_message(self, text, **fields):
        self.send_frame(type="message", text=text, **fields)
        return self.receive_frame("message", "error")
