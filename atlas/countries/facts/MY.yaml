language: malay
english: English is widely spoken.
weekend: [6, 7]
money:
  cards: Cards work in malls and most restaurants.
  cash: Carry ringgit for hawker stalls and small islands.
  taxes: Foreigners pay a tourism tax of RM10 a room each night.
tipping:
  restaurants: Tipping is not expected, and many restaurants add 10%.
  taxis: Taxi drivers do not expect a tip.
  hotels: Give a porter about RM5.
emergency: { police: "999", ambulance: "999", fire: "999", note: 112 also works from a mobile. }
health:
  isTapWaterSafe: false
  water: Drink boiled, filtered or bottled water.
  vaccines: Hepatitis A and typhoid vaccines are usually advised. Dengue occurs, so use insect repellent by day. Malaria occurs in the forests of Borneo. You need a yellow fever certificate if you come from a country where it occurs.
  care: Private hospitals are very good and fairly priced.
  pharmacies: Guardian and Watsons are in every mall.
  medicines: Declare controlled medicines with a prescription. Drug trafficking can carry the death penalty.
customs:
  greeting: Shake hands lightly, and let a Muslim woman offer first.
  dining: Eat and pass food with your right hand. At a hawker centre, find a table before you order.
  dress: Dress modestly in mosques and on the east coast.
  shopHours: Malls open from 10 am to 10 pm. Kedah, Kelantan and Terengganu rest on Friday and Saturday.
  alcohol: The drinking age is 21, and alcohol is heavily taxed.
  smoking: Smoking is banned at all eating places, outdoors too.
  manners:
    - Take off your shoes in homes and places of worship.
    - Same-sex relations are illegal.
safety:
  overview: Malaysia is generally safe, though islands off eastern Sabah carry a risk of kidnapping.
  night: Busy districts are safe late.
  tips:
    - Carry your bag on the side away from the road.
    - The monsoon closes most east coast islands from November to February.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/malaysia", asOf: 2026-08 }
transport:
  taxis: Grab is cheap and saves arguing over the meter.
  driving: Traffic keeps to the left. Tolls need a Touch 'n Go card.
  trains: ETS trains run up the west coast and sell out at weekends.
