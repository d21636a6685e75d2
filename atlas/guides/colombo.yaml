name: Colombo
depth: short
country: LK
region: asia
timeZone: Asia/Colombo
at: [6.9200, 79.8470]
categories: [city]
tagline: Bazaars, verandas and ocean wind
expect: "Sri Lanka's port city strings a colonial core, a frantic bazaar and garden suburbs along the sea. A day or two covers the sights, and the food is the best on the island. It is always humid, and on each full-moon holiday alcohol sales stop and museums may shut."
highlights: [Prawn fritters on Galle Face Green, The lanes of Pettah, Geoffrey Bawa's own house]
bestMonths: [1, 2, 3, 12]
nights: [1, 2]
climate:
  highC: [31, 32, 32, 32, 32, 31, 30, 30, 31, 30, 31, 31]
  lowC: [23, 23, 24, 25, 26, 26, 26, 26, 25, 24, 24, 23]
  rainDays: [5, 5, 8, 13, 16, 15, 11, 10, 15, 18, 15, 9]
closingDays: Apr 13,Apr 14 off
transport: { mode: taxi, kmh: 18, accessMinutes: 6, advice: "Call tuk-tuks through PickMe or Uber. Decline any stranger's offer of a ride to a gem show or an elephant festival." }
areas:
  - { name: Galle Face, aka: [Kollupitiya], at: [6.9180, 79.8490], stay: true, about: "Big hotels between the sea and Beira Lake." }
  - { name: Fort and Pettah, at: [6.9360, 79.8480], about: "Banks and bazaars by the harbour." }
  - { name: Cinnamon Gardens, at: [6.9080, 79.8620], stay: true, about: "Embassies and museums on shaded avenues." }
  - { name: Mount Lavinia, at: [6.8370, 79.8630], about: "A beach suburb down the coast railway." }
hubs:
  - { name: Bandaranaike Airport, is: airport, code: CMB, at: [7.1750, 79.8860], by: taxi, minutes: 55, how: "Ask for the expressway, and have cash for the toll." }
  - { name: Colombo Fort station, is: station, at: [6.9337, 79.8500], by: taxi, minutes: 12, how: "Walk clear of the forecourt before booking a tuk-tuk." }
dishes:
  - { name: egg hoppers, for: meal, diets: [vegetarian], about: "Bowl-shaped rice pancakes with an egg set in the middle." }
  - { name: kottu, for: meal, about: "Flatbread chopped noisily on a griddle with curry." }
  - { name: lamprais, for: meal, about: "A Dutch Burgher parcel of rice and meat baked in a leaf." }
sights:
  - { name: Galle Face Green, is: viewpoint, area: Galle Face, at: [6.9250, 79.8445], fame: 5, minutes: 60, tags: [local-life, food, views], setting: outdoor, price: 0, hours: "24/7", best: sunset, kids: great,
      why: "Kites and snack carts by the surf", about: "A former racecourse serves as the city's seafront common." }
  - { name: Gangaramaya Temple, is: temple, area: Galle Face, at: [6.9166, 79.8566], fame: 5, minutes: 60, tags: [religion, art], setting: mixed, price: 1, hours: "06:00-20:00",
      why: "Buddhas, watches and vintage cars", about: "The monks seem to have kept every gift they were ever given." }
  - { name: Pettah Market, is: market, area: Fort and Pettah, at: [6.9370, 79.8520], fame: 4, minutes: 75, tags: [local-life, shopping], setting: outdoor, price: 0, hours: "Mo-Sa 09:00-18:00", best: morning,
      why: "Dodge handcarts in the cross streets", about: "Each block has its own goods, from gold to dried fish." }
  - { name: National Museum of Colombo, is: museum, area: Cinnamon Gardens, at: [6.9101, 79.8609], fame: 4, minutes: 100, tags: [history, art], setting: indoor, price: 1, hours: "Tu-Su 09:00-17:00",
      why: "The throne of the last Kandyan king", about: "Stone and bronze from the ancient capitals fill a white palazzo of 1877." }
  - { name: Red Mosque, aka: [Jami Ul-Alfar Mosque], is: mosque, area: Fort and Pettah, at: [6.9385, 79.8519], fame: 4, minutes: 25, tags: [architecture, religion], setting: mixed, price: 0, hours: "Sa-Th 09:30-11:30,14:00-15:00",
      why: "Striped like a stick of rock", about: "Visitors are shown in between prayers, under pomegranate-shaped domes." }
  - { name: Lotus Tower, is: viewpoint, area: Fort and Pettah, at: [6.9270, 79.8583], fame: 4, minutes: 60, tags: [views], setting: mixed, price: 2, hours: "09:00-21:00", kids: great,
      why: "The port from a pink glass bud", about: "The 350-metre mast has an open deck near the top." }
  - { name: Seema Malaka, is: temple, area: Galle Face, at: [6.9173, 79.8535], fame: 3, minutes: 25, tags: [architecture, religion], setting: outdoor, price: 1, hours: "07:00-19:00",
      why: "Three platforms on Beira Lake", about: "Geoffrey Bawa designed the slatted, blue-roofed hall." }
  - { name: Number 11, aka: [Geoffrey Bawa's house], is: museum, area: Cinnamon Gardens, at: [6.9015, 79.8560], fame: 3, minutes: 50, tags: [architecture, art], setting: indoor, price: 2, hours: "Mo-Fr 10:00-11:00,14:00-15:00", book: required, kids: dull,
      why: "Four cottages made into one maze", about: "Guided visits go through the architect's light wells and white corridors." }
  - { name: Independence Memorial Hall, is: landmark, area: Cinnamon Gardens, at: [6.9040, 79.8679], fame: 3, minutes: 30, tags: [history], setting: outdoor, price: 0, hours: "24/7",
      why: "Stone lions round an open pavilion", about: "It copies the royal audience hall in Kandy and marks the end of British rule." }
  - { name: Viharamahadevi Park, is: park, area: Cinnamon Gardens, at: [6.9135, 79.8617], fame: 2, minutes: 45, tags: [nature], setting: outdoor, price: 0, hours: "06:00-18:00", kids: great,
      why: "Fruit bats over the playground", about: "The city's largest park faces the domed Town Hall." }
  - { name: Dutch Hospital, aka: [Old Colombo Dutch Hospital], is: quarter, area: Fort and Pettah, at: [6.9335, 79.8436], fame: 3, minutes: 60, tags: [nightlife, history], setting: mixed, price: 0, hours: "10:00-23:00", best: evening,
      why: "Arrack in 17th-century courtyards", about: "Bars and shops have taken over the low tiled wards." }
  - { name: Mount Lavinia Beach, is: beach, area: Mount Lavinia, at: [6.8380, 79.8628], fame: 3, minutes: 120, tags: [beach], setting: outdoor, price: 0, hours: "24/7",
      why: "Sand and seafood across the tracks", about: "The undertow is strong, above all from May to October." }
eateries:
  - { name: Ministry of Crab, area: Fort and Pettah, at: [6.9333, 79.8438], cuisine: [seafood], price: 4, serves: [lunch, dinner], hours: "12:00-15:00,18:00-22:30", book: required,
      why: "Lagoon crab ordered by size" }
  - { name: Upali's, area: Cinnamon Gardens, at: [6.9135, 79.8645], cuisine: [sri-lankan], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "11:30-22:00",
      why: "Rice and curry facing the park" }
  - { name: The Gallery Café, area: Cinnamon Gardens, at: [6.8987, 79.8549], cuisine: [international], price: 3, serves: [lunch, dinner], hours: "10:00-23:00",
      why: "Black pork curry in Bawa's old office" }
  - { name: Hotel de Pilawoos, area: Galle Face, at: [6.9040, 79.8522], cuisine: [sri-lankan], price: 1, serves: [lunch, dinner], diets: [halal], hours: "11:00-24:00",
      why: "Cheese kottu on Galle Road" }
