language: russian
english: English is limited. Kazakh is the state language, and Russian is understood everywhere.
weekend: [6, 7]
money:
  cards: Cards work widely in cities, though small sellers may take only the local Kaspi app or cash.
  cash: Carry tenge for bazaars and national parks.
tipping:
  restaurants: Restaurants add 10 to 15%, and nothing more is needed.
  taxis: Taxi drivers do not expect a tip.
  hotels: Give a porter 500 to 1,000 tenge.
emergency: { police: "112", ambulance: "112", fire: "112" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water.
  vaccines: The hepatitis A vaccine is usually advised. Consider the tick-borne encephalitis vaccine for forest walks from spring to autumn.
  care: Private clinics in Almaty and Astana are adequate. Take insurance that covers a medical flight out.
  pharmacies: A pharmacy is an apteka or darikhana.
  medicines: Declare opioids and sedatives with a prescription.
customs:
  greeting: Men shake hands, with both hands for elders.
  dining: A half-filled tea bowl means that you are welcome to stay. Horse meat is a delicacy.
  dress: City dress is relaxed, but cover up in mosques.
  shopHours: Malls open daily until 10 pm, and many bazaars shut on Mondays.
  alcohol: The drinking age is 21.
  smoking: Selling or importing vapes is illegal.
  manners:
    - Take off your shoes in homes.
    - Skip the Borat jokes.
safety:
  overview: Kazakhstan is generally safe, with some pickpocketing and taxi scams.
  night: Centres are safe in the evening. Book a ride from clubs.
  tips:
    - Carry your passport for police checks.
    - Winters in Astana fall below minus 30°C.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/kazakhstan", asOf: 2026-08 }
transport:
  taxis: Use Yandex Go, and ignore airport touts.
  driving: Traffic keeps to the right. Distances are vast and fuel stops few.
  trains: Sleeper trains are comfortable and sell out in summer.
