language: arabic
english: English is widely spoken in towns.
weekend: [5, 6]
money:
  cards: Cards work in most places.
  cash: Carry rials for villages and souks. One rial is 1,000 baisa.
tipping:
  restaurants: Tipping is optional, and 5 to 10% is generous in a restaurant.
  taxis: An agreed taxi fare needs no tip.
  hotels: Give a porter half a rial.
emergency: { police: "9999", ambulance: "9999", fire: "9999" }
health:
  isTapWaterSafe: false
  water: Tap water is treated in Muscat, but most people drink bottled.
  vaccines: No vaccinations are required. The hepatitis A vaccine is usually advised.
  care: Hospitals in Muscat are good, and visitors pay.
  pharmacies: Every town has a pharmacy.
  medicines: Carry a prescription for strong painkillers and psychiatric medicines.
customs:
  greeting: Say as-salaam alaykum, and let a woman offer her hand first.
  dining: Accept coffee and dates with your right hand.
  dress: Cover shoulders and knees, and swim in a T-shirt and shorts in wadis.
  shopHours: Small shops close from about 1 to 4 pm and on Friday mornings.
  alcohol: Licensed hotels serve alcohol from 21, and drinking in public is illegal.
  manners:
    - Do not eat, drink or smoke in public by day during Ramadan.
    - Angry words and gestures can be prosecuted.
    - Same-sex relations are illegal.
safety:
  overview: Crime is rare, and heat and flash floods are the everyday dangers.
  night: Towns are safe at night.
  tips:
    - Stay out of wadis when rain is forecast.
    - Keep away from the Yemeni border.
advisory:
  score: 3
  reason: The main concern is the unsettled security of the region.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/oman", asOf: 2026-08 }
transport:
  taxis: Use the Otaxi app, or agree the fare first.
  driving: Traffic keeps to the right. Jebel Akhdar and the dunes need four-wheel drive.
