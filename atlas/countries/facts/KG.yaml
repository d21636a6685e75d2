language: russian
english: English is limited. Kyrgyz is the state language, and Russian is widely understood.
weekend: [6, 7]
money:
  cards: Cards work in Bishkek, and Visa more often than Mastercard.
  cash: Carry som for everything outside the cities.
tipping:
  restaurants: Restaurants add 10 to 15%, and nothing more is needed.
  taxis: Taxi drivers do not expect a tip.
  hotels: Hotel tips are optional, but guides and horsemen welcome one.
emergency: { police: "112", ambulance: "112", fire: "112" }
health:
  isTapWaterSafe: false
  water: Drink bottled water, and treat stream water.
  vaccines: Hepatitis A and typhoid vaccines are usually advised. Consider the tick-borne encephalitis vaccine for forest walks from spring to autumn.
  care: Care is basic. Take insurance that covers a medical flight out.
  pharmacies: A pharmacy is an apteka, and villages may have none.
  medicines: Declare opioids and sedatives with a prescription.
customs:
  greeting: Men shake hands and say salam.
  dining: Taste the bread when it is offered, and never put it upside down.
  dress: Dress modestly in the south and in villages.
  shopHours: Shops open daily, and bazaars are best in the morning.
  alcohol: The drinking age is 18. Vodka toasts are hard to stop once begun.
  manners:
    - Take off your shoes in homes and yurts.
safety:
  overview: Most visits are trouble-free, with roads and altitude the main risks.
  night: Take a taxi after dark in Bishkek.
  tips:
    - Watch for pickpockets and false police at Osh Bazaar.
    - Border zones need a permit.
advisory:
  score: 2
  reason: The main concerns are crime and occasional unrest.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/kyrgyzstan", asOf: 2026-08 }
transport:
  taxis: Use Yandex Go in cities, and shared taxis between them.
  driving: Traffic keeps to the right. High passes close in winter.
