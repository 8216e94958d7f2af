"""Builds replies in the shape of the Chat Completions protocol, and reads recorded requests."""

import json

import httpx


def build_reply(output=None, *, content=None, refusal=None, finish_reason="stop"):
    message = {
        "role": "assistant",
        "content": content if output is None else json.dumps(output),
        "refusal": refusal,
    }
    choice = {"index": 0, "message": message, "logprobs": None, "finish_reason": finish_reason}
    completion = {"id": "chatcmpl-1", "object": "chat.completion", "created": 1, "model": "model-1"}
    return httpx.Response(200, json=completion | {"choices": [choice]})


def get_request_body(call):
    return json.loads(call.request.content)


def get_prompt_data(call):
    return json.loads(get_request_body(call)["messages"][1]["content"])
