from datetime import timedelta

from belltower.clock import get_current_time
from belltower.models.chat_message import ChatMessage
from belltower.models.message_report import ReportReason
from belltower.models.user import User
from belltower.services.chat.chat_posting import post_message
from belltower.services.chat.message_reports import report_message
from belltower.services.lookup import get_by_id
from dev.logins import TEACHER_LOGIN
from dev.seed.audiences import PARENT, STUDENT
from dev.seed.events import SeededEvents
from dev.seed.people import get_user

TEACHER = TEACHER_LOGIN.name
MESSAGE_INTERVAL = timedelta(minutes=9)
REPORTED_TEXT = "Follow my channel for free game coins!!!"

# Author, text and whether the message is an announcement, by event title.
CONVERSATIONS = {
    "House Swimming Gala": (
        (PARENT, "Can younger siblings watch from the balcony?", False),
        (TEACHER, "Of course. It gets warm up there, so bring some water.", False),
    ),
    "Lantern Night": ((TEACHER, "Please use battery candles only. We have spares.", True),),
    "Chess Club": (("Marcus Bell", "This week’s puzzle is on the library door.", False),),
    "Inter-house Robotics Final": (
        (TEACHER, "The running order is on the board outside the Green Room.", True),
        ("Liam Chen", "Can we use the pit lane to test before our heat?", False),
        (TEACHER, "Yes. Each team gets five minutes on the practice table.", False),
        ("Sam Lee", REPORTED_TEXT, False),
        (STUDENT, "Is there step-free access to the auditorium?", False),
        (TEACHER, "There is. Use the ramp by the library entrance and I’ll meet you there.", False),
        (TEACHER, "Doors open twenty minutes early. Teams, bring spare batteries.", True),
    ),
}


def seed_conversations(events: SeededEvents, users: list[User]) -> None:
    for title, lines in CONVERSATIONS.items():
        event = next(
            event for plan, event in events if plan.title == title and plan.day_offset >= 0
        )
        for index, (author_name, text, is_announcement) in enumerate(lines):
            posted = post_message(get_user(users, author_name), event.id, text, is_announcement)
            message = get_by_id(ChatMessage, posted.message.id)
            message.sent_at = get_current_time() - (len(lines) - index) * MESSAGE_INTERVAL
            if text == REPORTED_TEXT:
                report_message(get_user(users, "Liam Chen"), message.id, ReportReason.SPAM)
