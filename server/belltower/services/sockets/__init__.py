"""What the WebSocket receives and delivers."""
