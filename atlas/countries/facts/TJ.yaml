language: russian
english: Little English is spoken. Tajik is the main language, and Russian is widely understood.
weekend: [6, 7]
money:
  cards: Cards work in a few Dushanbe hotels and shops.
  cash: Carry somoni and clean US dollars, since the Pamirs have few cash machines.
tipping:
  restaurants: Restaurants usually add about 10%.
  taxis: An agreed taxi fare needs no tip.
  hotels: Give a porter about one US dollar a bag.
emergency: { police: "112", ambulance: "112", fire: "112" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water, and avoid ice unless you know where it came from.
  vaccines: No vaccinations are required. Hepatitis A and typhoid vaccines are usually advised.
  care: Care is very basic. Take insurance that covers a medical flight out.
  pharmacies: Supplies are unreliable. Bring all the medicine that you will need.
  medicines: Declare opioids and sedatives with a prescription.
customs:
  greeting: Say salom with your hand on your heart.
  dining: Never step on the cloth on which a meal is laid.
  dress: Cover shoulders and knees.
  shopHours: Bazaars open early, most days.
  alcohol: Beer and vodka are sold in towns.
  manners:
    - Take off your shoes in homes.
    - Do not criticise the president.
safety:
  overview: Dushanbe is calm, but the Afghan border has seen armed attacks.
  night: Take a taxi after dark.
  tips:
    - The Pamirs need a GBAO permit and time to adjust to the altitude.
    - Border areas may be mined.
advisory:
  score: 2
  reason: The main concerns are crime and the threat of terrorism.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/tajikistan", asOf: 2026-08 }
transport:
  taxis: Dushanbe has metered taxis, and shared jeeps link towns.
  driving: Traffic keeps to the right. Mountain roads are rough and prone to rockfalls.
