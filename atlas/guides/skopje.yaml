name: Skopje
aka: [Shkup, Üsküp]
depth: short
country: MK
region: europe
timeZone: Europe/Skopje
at: [41.9960, 21.4317]
categories: [city, hidden-gems]
tagline: An old bazaar and too many statues
expect: >-
  One bank of the Vardar has a real Ottoman bazaar; the other has concrete from after the 1963 earthquake, dressed since 2010 in columns and giant bronzes.
  It is odd, friendly and very cheap, with a canyon at the end of a bus line. Summers are fierce and winter air is badly polluted.
highlights: [Kebabs and tea in the Old Bazaar, A boat through Matka Canyon, Bridges lined with statues]
bestMonths: [4, 5, 6, 9, 10]
nights: [2, 3]
climate:
  highC: [5, 9, 14, 19, 24, 29, 32, 32, 26, 20, 12, 5]
  lowC: [-3, -2, 2, 6, 11, 14, 16, 16, 12, 7, 2, -2]
  rainDays: [6, 6, 6, 7, 8, 6, 5, 4, 5, 6, 7, 8]
closingDays: Jan 1,Jan 7 off
transport: { mode: taxi, kmh: 24, accessMinutes: 8, advice: "Walk the centre. Metered taxis are cheap and more dependable than the red buses, of which the 60 goes to Matka and the 25 to Vodno.", links: [[Centar, Matka, taxi, 40], [Čaršija, Matka, taxi, 40], [Centar, Vodno, taxi, 20], [Čaršija, Vodno, taxi, 25]] }
areas:
  - { name: Centar, at: [41.9950, 21.4300], stay: true, about: "Monuments and cafés on the south bank." }
  - { name: Čaršija, at: [42.0010, 21.4370], about: "The Ottoman quarter below the fortress." }
  - { name: Vodno, at: [41.9760, 21.4090], about: "The mountain on the city's southern edge." }
  - { name: Matka, at: [41.9530, 21.2990], about: "A dammed gorge 15 kilometres west." }
hubs:
  - { name: Skopje Airport, is: airport, code: SKP, at: [41.9610, 21.6270], by: taxi, minutes: 30, how: "Airport taxis charge a fixed fare, and a shuttle bus runs a few times a day." }
  - { name: Skopje bus station, is: coach, at: [41.9908, 21.4455], by: taxi, minutes: 10, how: "It lies beneath the railway platforms, a 20-minute walk from the square." }
dishes:
  - { name: tavče gravče, for: meal, about: "White beans and paprika baked in an earthenware dish." }
  - { name: kebapi, for: meal, about: "Ten little grilled sausages with onion and a hot pepper." }
  - { name: ajvar, for: snack, diets: [vegetarian, vegan], about: "Roast red pepper relish, made by every household in autumn." }
sights:
  - { name: Old Bazaar, aka: [Stara Čaršija], is: quarter, area: Čaršija, at: [42.0008, 21.4368], fame: 5, minutes: 90, tags: [history, shopping, food], setting: outdoor, price: 0, hours: "24/7",
      why: "Goldsmiths, tea houses and caravan inns", about: "Flagstoned lanes that have traded for eight centuries, quiet on Sundays." }
  - { name: Matka Canyon, is: nature, area: Matka, at: [41.9515, 21.2985], fame: 5, minutes: 180, tags: [nature, adventure], setting: outdoor, price: 1, hours: "09:00-18:00", kids: great, effort: moderate,
      why: "Green water between limestone walls", about: "Walk the ledge path, hire a kayak or take a boat to Vrelo Cave." }
  - { name: Macedonia Square, is: square, area: Centar, at: [41.9960, 21.4317], fame: 4, minutes: 35, tags: [architecture, local-life], setting: outdoor, price: 0, hours: "24/7", best: evening, kids: great,
      why: "A colossal horseman over lit fountains", about: "Everyone knows the Warrior on a Horse as Alexander the Great." }
  - { name: Stone Bridge, is: landmark, area: Centar, at: [41.9970, 21.4331], fame: 4, minutes: 20, tags: [history, views], setting: outdoor, price: 0, hours: "24/7",
      why: "The one old thing on the riverfront", about: "Fifteenth-century arches join the new centre to the bazaar." }
  - { name: Kale Fortress, aka: [Skopje Fortress], is: castle, area: Čaršija, at: [42.0008, 21.4335], fame: 4, minutes: 45, tags: [history, views], setting: outdoor, price: 0, hours: "08:00-17:00; Apr-Sep 08:00-19:00", daylight: true, best: sunset, effort: moderate,
      why: "Wall walks above the minarets", about: "Byzantine and Ottoman ramparts enclose an empty hilltop." }
  - { name: Millennium Cross cable car, is: ride, area: Vodno, at: [41.9760, 21.4090], fame: 4, minutes: 90, tags: [views, nature], setting: outdoor, price: 1, hours: "We-Su 10:00-16:00", kids: great,
      why: "The whole valley from a 66-metre cross", about: "Gondolas leave from halfway up Vodno, running for half of each hour." }
  - { name: Mother Teresa Memorial House, is: museum, area: Centar, at: [41.9937, 21.4307], fame: 3, minutes: 30, tags: [history, religion], setting: indoor, price: 0, hours: "Mo-Fr 09:00-19:00; Sa,Su 09:00-14:00",
      why: "Letters of Skopje's own saint", about: "It stands on the site of the church where she was baptised in 1910." }
  - { name: Archaeological Museum, is: museum, area: Centar, at: [41.9972, 21.4348], fame: 3, minutes: 70, tags: [history, art], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:00",
      why: "Clay goddesses shaped like houses", about: "Neolithic to medieval finds behind a giant new colonnade." }
  - { name: Holocaust Memorial Centre, is: museum, area: Čaršija, at: [41.9984, 21.4335], fame: 3, minutes: 70, tags: [history], setting: indoor, price: 1, hours: "Tu-Fr 09:00-17:00; Sa,Su 09:00-15:00", kids: dull,
      why: "A Sephardic world ended in March 1943", about: "It remembers the 7,144 Macedonian Jews sent to Treblinka." }
  - { name: Mustafa Pasha Mosque, is: mosque, area: Čaršija, at: [42.0019, 21.4354], fame: 3, minutes: 20, tags: [religion, architecture], setting: mixed, price: 0, hours: "09:00-17:00; Fr 14:30-17:00",
      why: "A single dome in a rose garden", about: "Built in 1492, it has outlasted every earthquake since." }
  - { name: Bit Pazar, is: market, area: Čaršija, at: [42.0030, 21.4395], fame: 2, minutes: 30, tags: [food, local-life], setting: mixed, price: 0, hours: "Mo-Sa 07:00-15:00", best: morning,
      why: "Peppers by the sackful", about: "The everyday food market at the bazaar's north end." }
eateries:
  - { name: Destan, area: Čaršija, at: [42.0003, 21.4368], cuisine: [balkan], price: 1, serves: [lunch, dinner], hours: "09:00-22:00", why: "One dish, kebapi, since 1913" }
  - { name: Old City House, aka: [Stara Gradska Kukja], area: Centar, at: [41.9927, 21.4258], cuisine: [macedonian], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-23:00", why: "Clay-pot dishes in an 1836 house" }
  - { name: Pelister, area: Centar, at: [41.9953, 21.4315], cuisine: [macedonian, pizza], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "08:00-23:00", why: "Salads and pizza right on the square" }
  - { name: Skopski Merak, area: Centar, at: [42.0005, 21.4195], cuisine: [macedonian], price: 2, serves: [lunch, dinner], hours: "11:00-24:00", why: "A long tavern meal in Debar Maalo" }
