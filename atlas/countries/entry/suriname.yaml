in: SR
source: { name: Government of Suriname, url: "https://gov.sr", asOf: 2026-02 }
rules:
  - entry: eta
    days: 90
    note: Pay the entry fee online before you fly, and fill in the immigration form.
    passports: eu AU CA CH GB IN JP KR MX NO NZ SG US ZA
  - entry: visa-free
    note: Fill in the online arrival form before you fly.
    passports: BR
