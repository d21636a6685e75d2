language: chinese
english: Little English is spoken, so keep addresses in Chinese and an offline translator on your phone.
weekend: [6, 7]
money:
  cards: Foreign cards rarely work outside big hotels. Link one to Alipay or WeChat Pay before you go.
  cash: Cash must be accepted by law, but sellers often have no change.
tipping:
  restaurants: Tipping is not the custom in restaurants.
  taxis: Taxi drivers do not expect a tip.
  hotels: Only porters in luxury hotels and private guides expect a tip.
emergency: { police: "110", ambulance: "120", fire: "119" }
health:
  isTapWaterSafe: false
  water: Drink boiled or bottled water. Hot drinking water is free in stations and on trains.
  vaccines: The hepatitis A vaccine is usually advised. Ask about Japanese encephalitis for rural stays. You need a yellow fever certificate if you come from a country where it occurs.
  care: International clinics in big cities are good, and hospitals want payment first.
  pharmacies: Pharmacies show a green cross. Have the medicine's name in Chinese.
  medicines: Carry prescriptions for strong painkillers and ADHD medicines. Drug offences can carry the death penalty.
customs:
  greeting: Nod or shake hands lightly, greeting the eldest first.
  dining: Dishes are shared. Never stand chopsticks upright in rice.
  dress: Dress is casual, but modest in temples.
  shopHours: Shops open daily until about 10 pm. Big sights need booking with your passport, and museums close on Mondays.
  alcohol: The drinking age is 18. Ganbei means empty your glass.
  manners:
    - Avoid talk of Taiwan, Tibet, Xinjiang and the Party.
    - Carry tissues, since many toilets have none.
safety:
  overview: Street crime is rare, but laws are broad and exit bans are used in disputes.
  night: Cities are safe to walk late.
  tips:
    - Google, WhatsApp and Instagram are blocked on local networks.
    - Refuse invitations from strangers to a teahouse or art show.
    - Carry your passport for police checks.
advisory:
  score: 2
  reason: The main concern is the arbitrary enforcement of local laws.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/china", asOf: 2026-08 }
transport:
  taxis: Use DiDi, which works in English inside Alipay.
  driving: Traffic keeps to the right. Foreign and international licences are not valid.
  trains: Book fast trains on 12306 or Trip.com. Your passport is your ticket.
