in: OM
source: { name: Royal Oman Police, url: "https://evisa.rop.gov.om", asOf: 2026-02 }
rules:
  - entry: on-arrival
    days: 14
    note: Entry is free at the border with a hotel booking, health insurance and a ticket out. Get an e-visa first for a longer stay.
    passports: eu AU BR CA CH CN GB JP KR NO NZ SG US
  - entry: e-visa
    note: A valid visa or residence permit from the US, the UK or the Schengen area may exempt you, so check the conditions.
    passports: IN MX
