name: Chennai
aka: [Madras]
depth: short
country: IN
region: asia
timeZone: Asia/Kolkata
at: [13.0500, 80.2600]
categories: [city]
tagline: Temple towers and filter coffee
expect: "The Tamil capital is a spread of neighbourhoods along a very long beach, better for food, music and temples than for monuments. It is hot and humid all year, with floods possible from October to early December. Currents make the sea unsafe for swimming."
highlights: [Evening worship in Mylapore, Chola bronzes in Egmore, Snack stalls on Marina Beach]
bestMonths: [1, 2, 12]
nights: [2, 3]
climate:
  highC: [29, 31, 33, 35, 37, 37, 35, 35, 34, 32, 30, 29]
  lowC: [21, 22, 24, 27, 28, 28, 26, 26, 26, 25, 23, 22]
  rainDays: [1, 1, 0, 1, 2, 4, 7, 8, 7, 11, 11, 6]
transport: { mode: taxi, kmh: 18, accessMinutes: 7, advice: "Call auto-rickshaws and cars by app, since meters are rarely used. The metro links the airport with both main stations.", links: [[Mylapore, Muttukadu, taxi, 60], [Adyar, Muttukadu, taxi, 45], [T Nagar, Muttukadu, taxi, 65], [Egmore and George Town, Muttukadu, taxi, 75]] }
areas:
  - { name: Mylapore, at: [13.0370, 80.2680], stay: true, about: "A temple quarter far older than the city." }
  - { name: Egmore and George Town, at: [13.0780, 80.2720], about: "Red-brick institutions, stations and wholesale lanes." }
  - { name: T Nagar, at: [13.0410, 80.2350], stay: true, about: "Where the south buys its silk and gold." }
  - { name: Adyar, at: [13.0030, 80.2560], about: "Leafy suburbs south of the river." }
  - { name: Muttukadu, at: [12.8230, 80.2420], about: "Backwaters down the East Coast Road." }
hubs:
  - { name: Chennai Airport, is: airport, code: MAA, at: [12.9822, 80.1636], by: metro, minutes: 45, how: "The blue line runs from the terminals up Anna Salai." }
  - { name: Chennai Central, is: station, at: [13.0825, 80.2750], by: taxi, minutes: 20, how: "Use the metro below the forecourt or an app taxi." }
dishes:
  - { name: idli and sambar, for: meal, diets: [vegetarian], about: "Steamed rice cakes with a sour lentil stew." }
  - { name: chicken 65, for: snack, about: "Red fried chicken tossed with curry leaves." }
  - { name: filter coffee, for: drink, diets: [vegetarian], about: "Strong, milky and poured between tumbler and bowl." }
sights:
  - { name: Kapaleeshwarar Temple, is: temple, area: Mylapore, at: [13.0337, 80.2699], fame: 5, minutes: 60, tags: [religion, architecture], setting: outdoor, price: 0, hours: "06:00-12:00,16:00-21:00",
      why: "A gate tower crowded with painted gods", about: "Anyone may walk the courtyard of this Shiva temple, though the shrines are for Hindus." }
  - { name: Marina Beach, is: beach, area: Mylapore, at: [13.0542, 80.2837], fame: 5, minutes: 75, tags: [local-life, beach], setting: outdoor, price: 0, hours: "05:00-22:00", best: sunset, kids: great,
      why: "Kites, fried fish and fairground rides", about: "The city comes out onto the wide sand as the heat drops." }
  - { name: Government Museum, is: museum, area: Egmore and George Town, at: [13.0700, 80.2567], fame: 4, minutes: 120, tags: [art, history], setting: indoor, price: 1, hours: "Sa-Th 10:30-17:00; Jan 26,Aug 15,Oct 2 off",
      why: "Dancing Shivas a thousand years old", about: "The bronze gallery is the best kept of six rambling buildings." }
  - { name: San Thome Basilica, aka: [San Thome Church], is: church, area: Mylapore, at: [13.0336, 80.2778], fame: 4, minutes: 35, tags: [religion, history], setting: indoor, price: 0, hours: "08:00-18:00; Su 13:00-17:30",
      why: "The reputed tomb of Doubting Thomas", about: "A white neo-Gothic spire marks the crypt chapel." }
  - { name: Fort St George, is: museum, area: Egmore and George Town, at: [13.0803, 80.2875], fame: 4, minutes: 80, tags: [history], setting: mixed, price: 1, hours: "Sa-Th 09:00-17:00",
      why: "Where the East India Company dug in", about: "A museum and the church of 1680 are open among government offices.", tip: "Bring a passport for the gate." }
  - { name: Parthasarathy Temple, is: temple, area: Mylapore, at: [13.0540, 80.2768], fame: 3, minutes: 40, tags: [religion], setting: mixed, price: 0, hours: "06:00-12:00,16:00-21:00",
      why: "Krishna with a moustache", about: "The Pallava kings founded this Vishnu temple in Triplicane." }
  - { name: Chennai Lighthouse, is: viewpoint, area: Mylapore, at: [13.0397, 80.2794], fame: 2, minutes: 35, tags: [views], setting: mixed, price: 1, hours: "Tu-Su 10:00-13:00,15:00-17:00", kids: great,
      why: "A lift to see the whole beach", about: "The three-sided tower stands over the fishing boats." }
  - { name: Pondy Bazaar, is: market, area: T Nagar, at: [13.0405, 80.2395], fame: 3, minutes: 75, tags: [shopping], setting: mixed, price: 0, hours: "10:00-21:30", best: evening,
      why: "Sari shops several floors high", about: "A broad pavement leads past bangle stalls to the silk houses of Panagal Park." }
  - { name: Mylapore street market, is: market, area: Mylapore, at: [13.0323, 80.2685], fame: 2, minutes: 35, tags: [local-life, food], setting: outdoor, price: 0, hours: "07:00-20:00", best: morning,
      why: "Jasmine sold by the forearm", about: "Flower and vegetable sellers line South Mada Street beside the temple tank." }
  - { name: Elliot's Beach, aka: [Besant Nagar Beach], is: beach, area: Adyar, at: [12.9995, 80.2724], fame: 3, minutes: 60, tags: [beach, food], setting: outdoor, price: 0, hours: "05:00-22:00",
      why: "A smaller strand backed by cafés", about: "Its white arch remembers a European who drowned saving a swimmer." }
  - { name: Guindy Children's Park, is: zoo, area: Adyar, at: [13.0060, 80.2380], fame: 2, minutes: 80, tags: [animals, nature], setting: outdoor, price: 1, hours: "We-Mo 09:00-17:00", kids: great,
      why: "Deer and storks at a forest's edge", about: "A small zoo and playground adjoin the city's national park." }
  - { name: DakshinaChitra, is: museum, area: Muttukadu, at: [12.8227, 80.2420], fame: 3, minutes: 150, tags: [architecture, art], setting: mixed, price: 1, hours: "We-Mo 10:00-18:00", kids: great,
      why: "Old houses from four southern states", about: "Potters and weavers work among homes moved here piece by piece." }
eateries:
  - { name: Ratna Cafe, area: Mylapore, at: [13.0587, 80.2742], cuisine: [south-indian], price: 1, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "07:00-22:30",
      why: "Sambar by the jug in Triplicane" }
  - { name: Murugan Idli Shop, area: T Nagar, at: [13.0445, 80.2385], cuisine: [south-indian], price: 1, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "07:00-22:30", kids: great,
      why: "Four chutneys on a banana leaf" }
  - { name: Amethyst, aka: [Wild Garden Cafe], area: Mylapore, at: [13.0572, 80.2592], cuisine: [cafe], price: 2, serves: [lunch, dinner, snack], diets: [vegetarian], hours: "10:00-22:30",
      why: "A garden veranda on Whites Road" }
  - { name: Southern Spice, area: T Nagar, at: [13.0583, 80.2473], cuisine: [south-indian], price: 4, serves: [lunch, dinner], hours: "12:30-14:45,19:00-23:00", book: advised,
      why: "Regional feasts at the Taj Coromandel" }
