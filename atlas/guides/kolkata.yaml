name: Kolkata
aka: [Calcutta]
depth: short
country: IN
region: asia
timeZone: Asia/Kolkata
at: [22.5535, 88.3520]
categories: [city]
tagline: Books, sweets and peeling palaces
expect: "British India's old capital is talkative, cheap and handsome in decay. Life happens on the pavement, and poverty is in plain view. The city stops for Durga Puja in autumn, the monsoon floods it, and winter brings mild days with dirty air."
highlights: [Marigolds under Howrah Bridge, Clay gods in Kumartuli, The Victoria Memorial across its ponds]
bestMonths: [1, 2, 11, 12]
nights: [2, 4]
climate:
  highC: [26, 29, 34, 35, 35, 34, 33, 32, 33, 32, 30, 27]
  lowC: [14, 18, 22, 26, 27, 27, 27, 27, 26, 24, 20, 15]
  rainDays: [1, 2, 2, 3, 6, 13, 17, 17, 14, 7, 1, 1]
transport: { mode: taxi, kmh: 15, accessMinutes: 7, advice: "App taxis are the simplest ride. The metro is faster between the northern quarters, Park Street and Kalighat, and ferries cross the Hooghly for a few rupees." }
areas:
  - { name: Park Street, at: [22.5500, 88.3500], stay: true, about: "Old restaurants and hotels beside the Maidan." }
  - { name: North Kolkata, at: [22.5850, 88.3590], about: "Merchants' mansions and narrow working lanes." }
  - { name: Dakshineswar and Belur, at: [22.6440, 88.3570], about: "Two pilgrim sites on opposite banks upriver." }
hubs:
  - { name: Kolkata Airport, is: airport, code: CCU, at: [22.6453, 88.4390], by: taxi, minutes: 55, how: "Use the prepaid booth or the app pick-up lanes." }
  - { name: Howrah station, is: station, at: [22.5830, 88.3425], by: taxi, minutes: 30, how: "The metro under the river to Esplanade avoids the bridge traffic." }
dishes:
  - { name: a kathi roll, for: snack, about: "Kebab and onion wrapped in an egg-coated paratha." }
  - { name: shorshe ilish, for: meal, about: "Bony, oily hilsa in a sharp mustard sauce." }
  - { name: mishti doi, for: snack, diets: [vegetarian], about: "Caramelised yoghurt set in a clay pot." }
sights:
  - { name: Victoria Memorial, is: museum, area: Park Street, at: [22.5448, 88.3426], fame: 5, minutes: 110, tags: [history, architecture, art], setting: mixed, price: 1, hours: "Tu-Su 10:00-18:00; Jan 26,Aug 15,Oct 2 off",
      why: "The Raj in white marble", about: "Curzon's monument to the queen holds paintings of early Calcutta." }
  - { name: Howrah Bridge, aka: [Rabindra Setu], is: landmark, area: North Kolkata, at: [22.5851, 88.3469], fame: 5, minutes: 35, tags: [architecture, local-life], setting: outdoor, price: 0, hours: "24/7",
      why: "Cross the Hooghly among the porters", about: "The riveted steel cantilever opened in 1943." }
  - { name: Mullick Ghat flower market, is: market, area: North Kolkata, at: [22.5828, 88.3495], fame: 4, minutes: 45, tags: [local-life], setting: outdoor, price: 0, hours: "05:00-18:00", best: morning,
      why: "Marigolds by the headload", about: "Wholesalers trade on slippery ground at the foot of the bridge." }
  - { name: Indian Museum, is: museum, area: Park Street, at: [22.5579, 88.3511], fame: 4, minutes: 120, tags: [history, art, science], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:00; Jan 26,Aug 15,Oct 2 off", kids: great,
      why: "Buddhist railings, fossils and a mummy", about: "The country's oldest museum was founded in 1814." }
  - { name: Dakshineswar Kali Temple, is: temple, area: Dakshineswar and Belur, at: [22.6550, 88.3577], fame: 4, minutes: 75, tags: [religion], setting: outdoor, price: 0, hours: "06:00-12:30,15:30-20:00",
      why: "Nine spires above the bathing steps", about: "Ramakrishna served as priest here.", tip: "Phones, bags and shoes go in lockers outside." }
  - { name: Belur Math, is: temple, area: Dakshineswar and Belur, at: [22.6323, 88.3563], fame: 3, minutes: 60, tags: [religion, architecture], setting: mixed, price: 0, hours: "06:30-11:30,16:00-18:00",
      why: "Part temple, part mosque, part church", about: "Vivekananda's order keeps its headquarters on quiet riverside lawns." }
  - { name: Kumartuli, aka: [Kumortuli], is: quarter, area: North Kolkata, at: [22.6000, 88.3614], fame: 4, minutes: 60, tags: [art, local-life], setting: outdoor, price: 0, hours: "09:00-18:00", kids: great,
      why: "Goddesses made of straw and river mud", about: "The idol workshops are busiest in the two months before Durga Puja." }
  - { name: Kalighat Temple, is: temple, area: Park Street, at: [22.5202, 88.3420], fame: 3, minutes: 50, tags: [religion], setting: mixed, price: 0, hours: "06:00-13:30,17:00-21:00", kids: dull,
      why: "The city's fiercest devotion", about: "Expect a crush, goat sacrifices and insistent requests for money." }
  - { name: College Street, is: quarter, area: North Kolkata, at: [22.5755, 88.3635], fame: 3, minutes: 50, tags: [shopping, local-life], setting: outdoor, price: 0, hours: "Mo-Sa 11:00-19:00",
      why: "A kilometre of bookstalls", about: "Second-hand dealers wall in the university and the Indian Coffee House." }
  - { name: Tagore House, aka: [Jorasanko Thakur Bari], is: museum, area: North Kolkata, at: [22.5850, 88.3592], fame: 3, minutes: 60, tags: [history, art], setting: indoor, price: 1, hours: "Tu-Su 10:30-16:30", kids: dull,
      why: "Where the poet was born and died", about: "Family paintings hang round the courtyards of a red mansion." }
  - { name: St Paul's Cathedral, is: church, area: Park Street, at: [22.5443, 88.3467], fame: 3, minutes: 30, tags: [religion, architecture], setting: indoor, price: 1, hours: "10:00-17:00; Su 12:00-17:00",
      why: "Burne-Jones glass and long-stemmed fans", about: "Its wall tablets record a century of early colonial deaths." }
  - { name: The Maidan, is: park, area: Park Street, at: [22.5520, 88.3450], fame: 2, minutes: 40, tags: [nature, sport], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Fifty cricket matches at once", about: "The grass was cleared to give Fort William's guns a field of fire." }
  - { name: Prinsep Ghat, is: viewpoint, area: Park Street, at: [22.5566, 88.3316], fame: 3, minutes: 50, tags: [views], setting: outdoor, price: 0, hours: "06:00-20:00", best: sunset,
      why: "Rowing boats below a Palladian porch", about: "A riverside walk starts under the cables of the newer bridge." }
  - { name: Trincas, is: nightlife, area: Park Street, at: [22.5540, 88.3517], fame: 2, minutes: 90, tags: [music, nightlife], setting: indoor, price: 2, hours: "18:00-23:00", best: evening, kids: dull,
      why: "Live bands since the 1960s", about: "This is the survivor of Park Street's cabaret years." }
eateries:
  - { name: Peter Cat, area: Park Street, at: [22.5524, 88.3526], cuisine: [indian], price: 2, serves: [lunch, dinner], hours: "12:00-23:00",
      why: "Chelo kebab under low red lamps" }
  - { name: 6 Ballygunge Place, area: Park Street, at: [22.5277, 88.3686], cuisine: [bengali], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:30-15:30,19:00-22:30",
      why: "Bengali courses in a white bungalow" }
  - { name: Nizam's, area: Park Street, at: [22.5615, 88.3535], cuisine: [mughlai], price: 1, serves: [lunch, dinner, snack], diets: [halal], hours: "12:00-22:30",
      why: "The kathi roll's birthplace" }
  - { name: Indian Coffee House, area: North Kolkata, at: [22.5760, 88.3640], cuisine: [cafe], price: 1, serves: [lunch, snack], hours: "Mo-Sa 10:00-20:30",
      why: "Cutlets and argument upstairs" }
  - { name: Flurys, area: Park Street, at: [22.5528, 88.3526], cuisine: [cafe, bakery], price: 2, serves: [breakfast, lunch, snack], hours: "08:00-22:00", kids: great,
      why: "Rum balls in a tearoom of 1927" }
