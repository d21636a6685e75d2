in: MX
source: { name: National Migration Institute of Mexico, url: "https://www.inm.gob.mx", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 180
    note: The officer decides how many days you get, so check your stamp.
    passports: eu AR AU CA CH CL CO GB JP KR NO NZ SG US
  - entry: visa
    note: A valid visa or residence permit from the US, the UK or the Schengen area may exempt you, so check the conditions.
    passports: BR CN IN ZA
