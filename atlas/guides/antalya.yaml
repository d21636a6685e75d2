name: Antalya
depth: short
country: TR
region: europe
timeZone: Europe/Istanbul
at: [36.8845, 30.7060]
categories: [beach, city]
rhythm: beach
tagline: Roman ruins between cliffs and beaches
expect: "A walled Ottoman quarter sits on the cliffs at the heart of a big modern city, with pebbles to the west and resort sand to the east. Some of Turkey's best ancient sites are within an hour. July and August are humid and close to 40 degrees, and winter rain comes in torrents."
highlights: [The lanes and harbour of Kaleiçi, The Roman theatre at Aspendos, A swim under the mountains at Konyaaltı]
bestMonths: [4, 5, 6, 9, 10]
nights: [3, 6]
climate:
  highC: [15, 16, 18, 22, 26, 31, 35, 35, 31, 27, 21, 17]
  lowC: [6, 6, 8, 11, 16, 20, 23, 23, 20, 16, 11, 8]
  rainDays: [10, 9, 7, 5, 4, 2, 0, 0, 2, 5, 6, 10]
transport: { mode: taxi, kmh: 28, accessMinutes: 7, advice: "Trams and buses take contactless cards and reach the airport and both beaches. Hire a car or a driver for the ruins.", links: [[Kaleiçi, Termessos, taxi, 55], [Kaleiçi, Pamphylian plain, taxi, 50], [Lara, Pamphylian plain, taxi, 45], [Konyaaltı, Pamphylian plain, taxi, 60]] }
areas:
  - { name: Kaleiçi, aka: [Old town], at: [36.8845, 30.7060], stay: true, about: "Timber mansions turned into small hotels." }
  - { name: Konyaaltı, at: [36.8740, 30.6560], stay: true, about: "The western seafront." }
  - { name: Lara, at: [36.8500, 30.8200], stay: true, about: "Cliff parks and all-inclusive resorts." }
  - { name: Pamphylian plain, at: [36.9600, 30.9500], about: "Greenhouses and ancient cities to the east." }
  - { name: Termessos, at: [36.9850, 30.4660], about: "A mountain park north-west of town." }
hubs:
  - { name: Antalya Airport, is: airport, code: AYT, at: [36.9100, 30.8010], by: tram, minutes: 50, how: "Ride the Antray to İsmetpaşa and walk down into the old town." }
  - { name: Antalya Otogar, is: coach, at: [36.9210, 30.6650], by: tram, minutes: 30, how: "The tram stop is a signed walk from the platforms." }
dishes:
  - { name: piyaz, for: meal, diets: [vegetarian], about: "White beans and egg in a tahini dressing." }
  - { name: şiş köfte, for: meal, diets: [halal], about: "Minced lamb grilled on a flat skewer." }
  - { name: burnt ice cream, for: snack, diets: [vegetarian], about: "Made from goat's milk scorched on purpose." }
sights:
  - { name: Kaleiçi lanes, aka: [Kaleiçi], is: quarter, area: Kaleiçi, at: [36.8840, 30.7060], fame: 5, minutes: 90, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "Overhanging houses and orange trees", about: "Streets wind down from the Seljuks' fluted minaret to the sea." }
  - { name: Hadrian's Gate, aka: [Üçkapılar], is: landmark, area: Kaleiçi, at: [36.8853, 30.7086], fame: 4, minutes: 15, tags: [history], setting: outdoor, price: 0, hours: "24/7",
      why: "Three arches for an emperor's visit", about: "Cart ruts from after AD 130 show in the paving." }
  - { name: Aspendos, is: ruins, area: Pamphylian plain, at: [36.9390, 31.1723], fame: 5, minutes: 90, tags: [history, architecture], setting: outdoor, price: 2, hours: "08:30-17:00; Apr-Sep 08:30-19:00", effort: moderate,
      why: "A Roman theatre with its stage wall", about: "A path behind the top row leads on to a view of the aqueduct." }
  - { name: Konyaaltı Beach, is: beach, area: Konyaaltı, at: [36.8780, 30.6650], fame: 5, minutes: 160, tags: [beach], setting: outdoor, price: 0, hours: "24/7",
      why: "Clear water over pebbles", about: "It shelves quickly, with a park and cycle path behind." }
  - { name: Perge, aka: [Perga], is: ruins, area: Pamphylian plain, at: [36.9590, 30.8525], fame: 4, minutes: 120, tags: [history], setting: outdoor, price: 2, hours: "08:30-17:00; Apr-Sep 08:30-19:00", best: morning,
      why: "A colonnaded street with its own canal", about: "The stadium, baths and round gate towers have no shade at all." }
  - { name: Lower Düden Waterfall, is: nature, area: Lara, at: [36.8510, 30.7833], fame: 4, minutes: 40, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "A river falling straight into the sea", about: "Spray drifts over a clifftop park beneath the flight path." }
  - { name: Termessos ruins, aka: [Termessos], is: ruins, area: Termessos, at: [36.9860, 30.4660], fame: 4, minutes: 170, tags: [history, nature, views], setting: outdoor, price: 1, hours: "08:30-16:30", effort: hard,
      why: "The city Alexander could not take", about: "A rough climb reaches a theatre on the edge of a precipice." }
  - { name: Karaalioğlu Park, is: viewpoint, area: Kaleiçi, at: [36.8795, 30.7060], fame: 3, minutes: 45, tags: [views], setting: outdoor, price: 0, daylight: true, hours: "24/7", best: sunset,
      why: "The sun drops behind the Bey mountains", about: "Terraces and tea gardens start at the Roman Hıdırlık Tower." }
  - { name: Old Harbour, is: quarter, area: Kaleiçi, at: [36.8845, 30.7020], fame: 4, minutes: 45, tags: [views, nightlife], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Moored boats below lit walls", about: "The cove was the city's port for two thousand years." }
  - { name: Antalya Aquarium, is: aquarium, area: Konyaaltı, at: [36.8792, 30.6605], fame: 3, minutes: 90, tags: [animals], setting: indoor, price: 3, hours: "10:00-18:00", kids: great,
      why: "Sharks over a 131-metre tunnel", about: "A mock plane wreck lies in the main tank." }
  - { name: Kaleiçi Museum, aka: [Suna and İnan Kıraç Museum], is: museum, area: Kaleiçi, at: [36.8840, 30.7078], fame: 2, minutes: 35, tags: [art, history], setting: indoor, price: 1, hours: "Th-Tu 09:00-17:00",
      why: "Çanakkale pottery in a Greek church", about: "The adjoining house stages an Ottoman wedding eve." }
  - { name: Lara Beach, is: beach, area: Lara, at: [36.8495, 30.8400], fame: 3, minutes: 160, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "The sandy one, better for children", about: "Clubs rent loungers from May to October." }
  - { name: Old Bazaar, is: market, area: Kaleiçi, at: [36.8885, 30.7058], fame: 2, minutes: 40, tags: [shopping], setting: mixed, price: 0, hours: "09:30-20:00", best: morning,
      why: "Coppersmiths among the fake handbags", about: "Covered lanes run north of the clock tower." }
eateries:
  - { name: 7 Mehmet, area: Konyaaltı, at: [36.8810, 30.6680], cuisine: [turkish], price: 4, serves: [lunch, dinner], diets: [vegetarian], hours: "Mo-Sa 12:00-23:00", book: advised,
      why: "Three generations of regional cooking" }
  - { name: Topçu Kebap, area: Kaleiçi, at: [36.8880, 30.7050], cuisine: [turkish], price: 2, serves: [lunch, dinner], diets: [halal], hours: "11:00-20:30",
      why: "Köfte and piyaz since 1885" }
  - { name: Seraser, area: Kaleiçi, at: [36.8852, 30.7062], cuisine: [international], price: 4, serves: [dinner], hours: "17:00-23:00", book: advised,
      why: "A formal dinner in a walled garden" }
  - { name: Börekçi Tevfik, area: Kaleiçi, at: [36.8888, 30.7035], cuisine: [bakery], price: 1, serves: [breakfast], hours: "Mo-Sa 07:30-11:30",
      why: "Pastry flung thin while you wait" }
