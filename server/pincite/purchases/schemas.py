from enum import StrEnum

from pydantic import Field

from pincite.schemas import RequestSchema


class ProductId(StrEnum):
    PRO_MONTHLY = "pro_monthly"
    CREDITS_500 = "credits_500"
    CREDITS_2000 = "credits_2000"


class PurchaseCreate(RequestSchema):
    product_id: ProductId
    store_transaction_id: str = Field(min_length=1, max_length=600)
