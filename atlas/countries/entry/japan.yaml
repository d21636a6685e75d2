in: JP
source: { name: Ministry of Foreign Affairs of Japan, url: "https://www.mofa.go.jp/j_info/visit/visa/short/novisa.html", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 90
    note: Have a ticket out of Japan to show. Filling in Visit Japan Web before you fly saves time at the airport.
    passports: eu efta AD AR AU BS CA CL CR DO GB GT HK HN IL KR MC MK MO MU MX NZ SG SM SR SV TN TW US
  - entry: visa-free
    days: 90
    note: Travel on a biometric passport, since an older kind may need a visa, and have a ticket out of Japan to show.
    passports: AE BB BR LS MY PA PE PY RS TR
  - entry: visa-free
    days: 15
    note: This holds only for a biometric passport.
    passports: TH
  - entry: eta
    days: 15
    note: Register your biometric passport for the visa waiver before you go. Any other passport needs a visa.
    passports: ID
  - entry: visa
    note: Apply through a Japanese consulate or one of its approved agencies. Depending on where you live, it may be issued as an eVisa.
    passports: >-
      AF AL AM AO AZ BA BD BH BO BT BW BY BZ CD CI CM CN CO CU DZ EC EG ET FJ GE GH GY HT IN IQ IR JM JO KE KG KH KW
      KZ LA LB LK LY MA MD MG MM MN MV MZ NA NG NI NP OM PG PH PK RU RW SA SD SN SO SY TJ TM TT TZ UA UG UZ VE VN XK
      YE ZA ZM ZW
