from pincite.settings import Settings
from pincite.threads.services import AnswerServices, create_answer_services


def create_dev_answer_services(settings: Settings) -> AnswerServices:
    return create_answer_services(settings)
