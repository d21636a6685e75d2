name: Yogyakarta
aka: [Jogja, Jogjakarta, Yogya]
depth: short
country: ID
region: asia
timeZone: Asia/Jakarta
at: [-7.7950, 110.3655]
categories: [city, adventure]
tagline: A sultan's town between two temples
expect: >-
  Still governed by its sultan, Jogja is the home of Javanese batik, gamelan and puppetry, and the base for Borobudur and Prambanan.
  It is cheap and full of students and motorbikes. Climbing Borobudur needs a timed ticket, and exclusion zones apply around the active Merapi volcano.
highlights: [The top terraces of Borobudur, Prambanan's spires in late sun, Gamelan in the palace]
bestMonths: [5, 6, 7, 8, 9]
nights: [3, 4]
climate:
  highC: [30, 31, 31, 32, 32, 31, 31, 31, 32, 32, 31, 30]
  lowC: [23, 23, 23, 23, 23, 22, 21, 21, 22, 23, 23, 23]
  rainDays: [20, 18, 17, 12, 7, 4, 2, 1, 3, 8, 15, 19]
transport: { mode: taxi, kmh: 20, accessMinutes: 7, advice: "Grab and Gojek cover the city cheaply. Hire a car and driver for the temples.", links: [[Malioboro, Magelang, taxi, 80], [Kraton, Magelang, taxi, 85], [Magelang, Prambanan Plain, taxi, 90]] }
areas:
  - { name: Malioboro, at: [-7.7930, 110.3658], stay: true, about: "The main street, south from the station." }
  - { name: Kraton, at: [-7.8090, 110.3660], stay: true, about: "The walled royal quarter and the guesthouse streets below it." }
  - { name: Magelang, at: [-7.6070, 110.2150], about: "A plain of rice fields ringed by volcanoes." }
  - { name: Prambanan Plain, at: [-7.7600, 110.4910], about: "Temple country 17 kilometres east." }
hubs:
  - { name: Yogyakarta International Airport, is: airport, code: YIA, at: [-7.8970, 110.0600], by: train, minutes: 60, how: "Book the airport train, which takes about 40 minutes to Tugu." }
  - { name: Tugu station, is: station, at: [-7.7892, 110.3635], by: walk, minutes: 10, how: "It stands at the top of Malioboro." }
dishes:
  - { name: gudeg, for: meal, diets: [halal], about: "Young jackfruit stewed sweet and brown, with egg and chicken." }
  - { name: bakpia, for: snack, about: "Small flaky cakes of mung bean." }
  - { name: kopi joss, for: drink, diets: [vegetarian, vegan], about: "Coffee with a lump of glowing charcoal dropped in." }
sights:
  - { name: Borobudur, is: temple, area: Magelang, at: [-7.6079, 110.2038], fame: 5, minutes: 180, tags: [history, religion, art], setting: outdoor, price: 3, hours: "08:30-17:00", best: morning, effort: moderate, book: required,
      why: "The largest Buddhist monument on earth", about: "Galleries of ninth-century reliefs rise to 72 latticed stupas.", tip: "The cheaper grounds ticket does not let you climb." }
  - { name: Prambanan, is: temple, area: Prambanan Plain, at: [-7.7520, 110.4915], fame: 5, minutes: 150, tags: [history, architecture, religion], setting: outdoor, price: 2, hours: "Tu-Su 07:00-17:00", best: afternoon,
      why: "Hindu towers carved with the Ramayana", about: "Walk on to the nearly empty Sewu temple at the back of the park." }
  - { name: Sultan's Palace, aka: [Kraton Ngayogyakarta Hadiningrat], is: palace, area: Kraton, at: [-7.8070, 110.3640], fame: 4, minutes: 80, tags: [history, music], setting: mixed, price: 1, hours: "Tu-Su 08:30-14:00", best: morning,
      why: "Barefoot courtiers and morning music", about: "Open pavilions host gamelan, dance or puppets by turns." }
  - { name: Taman Sari, aka: [Water Castle], is: palace, area: Kraton, at: [-7.8100, 110.3593], fame: 4, minutes: 60, tags: [history, architecture], setting: outdoor, price: 1, hours: "09:00-15:00", kids: great,
      why: "The royal bathing pools", about: "Tunnels and ruined halls thread through a village of batik painters." }
  - { name: Jalan Malioboro, is: quarter, area: Malioboro, at: [-7.7930, 110.3658], fame: 4, minutes: 70, tags: [shopping, local-life], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Horse carts and street bands", about: "Ignore anyone steering you to a batik exhibition on its last day." }
  - { name: Sonobudoyo Museum, is: museum, area: Kraton, at: [-7.8023, 110.3640], fame: 3, minutes: 75, tags: [art, history], setting: indoor, price: 1, hours: "Tu-Su 08:00-20:00",
      why: "Masks, daggers and shadow puppets", about: "Javanese court arts, with an interactive wing and some evening shows." }
  - { name: Beringharjo Market, is: market, area: Malioboro, at: [-7.7987, 110.3663], fame: 3, minutes: 50, tags: [shopping, food], setting: indoor, price: 0, hours: "08:30-16:00", best: morning,
      why: "Batik at the front, spices at the back", about: "There has been trade on this spot since 1758." }
  - { name: Ratu Boko, is: ruins, area: Prambanan Plain, at: [-7.7705, 110.4893], fame: 3, minutes: 75, tags: [history, views], setting: outdoor, price: 2, hours: "07:00-17:30", best: sunset, effort: moderate,
      why: "Stone gates framing the evening sky", about: "A hilltop palace site that looks across to Merapi." }
  - { name: Fort Vredeburg, is: museum, area: Malioboro, at: [-7.8003, 110.3660], fame: 3, minutes: 60, tags: [history], setting: mixed, price: 1, hours: "Tu-Su 08:00-18:00", kids: great,
      why: "The independence war in dioramas", about: "The Dutch built it a cannon shot from the palace." }
  - { name: Alun-Alun Kidul, is: square, area: Kraton, at: [-7.8119, 110.3632], fame: 3, minutes: 50, tags: [local-life], setting: outdoor, price: 0, hours: "24/7", best: evening, kids: great,
      why: "Pedal cars covered in fairy lights", about: "People try to walk blindfold between its two banyans for luck." }
  - { name: Mendut, is: temple, area: Magelang, at: [-7.6048, 110.2300], fame: 3, minutes: 30, tags: [religion, art], setting: mixed, price: 1, hours: "08:00-16:00",
      why: "A small shrine older than Borobudur", about: "It stands beside a huge banyan and a modern monastery." }
  - { name: Ramayana Ballet, is: show, area: Prambanan Plain, at: [-7.7525, 110.4880], fame: 4, minutes: 120, tags: [music, art], setting: mixed, price: 2, hours: "Tu,Th,Sa 19:30-21:30", best: evening, book: advised,
      why: "The monkey god sets the stage alight", about: "From May to October it is danced outdoors before the floodlit temple." }
eateries:
  - { name: Gudeg Yu Djum Wijilan, area: Kraton, at: [-7.8047, 110.3667], cuisine: [javanese], price: 1, serves: [breakfast, lunch, dinner], diets: [halal], hours: "06:30-21:30", why: "The best-known name on gudeg street" }
  - { name: Bale Raos, area: Kraton, at: [-7.8090, 110.3633], cuisine: [javanese], price: 2, serves: [lunch, dinner], hours: "11:00-20:30", why: "Favourite dishes of past sultans" }
  - { name: ViaVia, area: Kraton, at: [-7.8190, 110.3700], cuisine: [indonesian], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian, vegan], hours: "08:00-22:00", why: "A travellers' café on Prawirotaman" }
  - { name: Stupa by Plataran, area: Magelang, at: [-7.6140, 110.1860], cuisine: [indonesian], price: 3, serves: [lunch], diets: [vegetarian], hours: "11:00-18:00", why: "Lunch over the paddies near Borobudur" }
