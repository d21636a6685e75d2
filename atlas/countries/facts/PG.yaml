english: English is official, and Tok Pisin is the common language.
weekend: [6, 7]
money:
  cards: Cards work in city hotels.
  cash: Carry kina in small notes elsewhere.
tipping:
  restaurants: Tipping is not the custom in restaurants.
  taxis: Taxi drivers do not expect a tip.
  hotels: Hotel staff do not expect tips.
emergency: { police: "112", ambulance: "111", fire: "110" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water, and avoid ice unless you know where it came from.
  vaccines: Malaria occurs below 2,000 metres, so take tablets. Hepatitis A and typhoid vaccines are usually advised. Check your polio cover.
  care: Care is very basic. Take insurance that covers a medical flight out.
  pharmacies: Pharmacies are in the main towns only.
customs:
  greeting: Shake hands with everyone.
  dining: Never step over food.
  dress: Cover shoulders and knees.
  shopHours: Shops close by dusk and on Sundays.
  alcohol: Some provinces ban alcohol.
  manners:
    - All land has an owner, so ask before entering.
    - Sex between men is illegal.
safety:
  overview: Armed robbery is common in Port Moresby and Lae, and fighting in the Highlands.
  night: Do not go out after dark.
  tips:
    - Travel with a local guide.
advisory:
  score: 3
  reason: The main concerns are violent crime and tribal fighting.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/papua-new-guinea", asOf: 2026-08 }
transport:
  taxis: Use hotel transport rather than taxis or buses.
  driving: Traffic keeps to the left. Carjacking is a risk.
