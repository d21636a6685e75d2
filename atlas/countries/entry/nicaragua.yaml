in: NI
source: { name: Ministry of the Interior of Nicaragua, url: "https://www.mint.gob.ni", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 90
    note: Bring US dollars for the entry fee.
    passports: eu AU BR CA CH GB JP KR NO NZ SG US
  - entry: visa
    passports: CN IN
