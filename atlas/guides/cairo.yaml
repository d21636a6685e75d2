name: Cairo
aka: [Al-Qahirah, Le Caire, Kairo]
depth: full
country: EG
region: africa
timeZone: Africa/Cairo
at: [30.0465, 31.2370]
categories: [city]
tagline: Pyramids, minarets and car horns
expect: >-
  Cairo has the pyramids on its western edge, a medieval city of mosques on its eastern one and more than 20 million people in between.
  Monuments shut by late afternoon and the streets stay lively past midnight. Traffic, dust and touts are tiring, and women often meet unwanted attention.
  Carry small notes for tips and a bank card for tickets, and drink bottled water. Hours shorten in Ramadan. Governments warn against North Sinai and some border areas, far from the city.
highlights:
  - The pyramids and Sphinx at Giza
  - Tutankhamun's treasure at the Grand Egyptian Museum
  - Mamluk domes along Al-Muizz Street
  - Mint tea in Khan el-Khalili
  - A felucca on the Nile at sunset
bestMonths: [10, 11, 12, 1, 2, 3]
nights: [3, 5]
climate:
  highC: [19, 21, 24, 29, 33, 35, 35, 35, 34, 30, 25, 21]
  lowC: [10, 11, 13, 15, 19, 22, 23, 24, 22, 19, 15, 11]
  rainDays: [1, 1, 1, 0, 0, 0, 0, 0, 0, 0, 1, 1]
transport:
  mode: taxi
  kmh: 20
  accessMinutes: 10
  advice: >-
    Uber and Careem are cheap and spare you the haggling; learn the Arabic numerals to read number plates.
    The metro has women's carriages and is the best way to Coptic Cairo, at Mar Girgis. Cross busy roads alongside a local.
  links:
    - [Giza, Downtown, taxi, 50]
    - [Giza, Zamalek, taxi, 50]
    - [Giza, Islamic Cairo, taxi, 60]
areas:
  - { name: Downtown, aka: [Wust el-Balad, Tahrir], at: [30.0475, 31.2390], stay: true, about: "Dusty Parisian-style blocks laid out for Khedive Ismail." }
  - { name: Zamalek, aka: [Gezira], at: [30.0560, 31.2230], stay: true, about: "A Nile island of embassies, trees and restaurants." }
  - { name: Garden City, aka: [Manial], at: [30.0340, 31.2310], stay: true, about: "Curving streets behind the big river hotels." }
  - { name: Giza, at: [29.9820, 31.1330], stay: true, about: "Where the suburbs stop at the desert plateau." }
  - { name: Islamic Cairo, aka: [Historic Cairo], at: [30.0480, 31.2615], about: "The Fatimid walled city, still full of workshops." }
  - { name: Citadel quarter, aka: [Al-Khalifa], at: [30.0305, 31.2565], about: "The largest mosques, on and below Saladin's rock." }
  - { name: Coptic Cairo, aka: [Old Cairo, Fustat], at: [30.0070, 31.2330], about: "Churches inside a Roman fort, next to the first Arab settlement." }
  - { name: Mokattam, at: [30.0360, 31.2760], about: "Cemeteries and quarried cliffs east of the old walls." }
  - { name: Heliopolis, at: [30.0880, 31.3270], about: "A garden suburb of 1905 on the way to the airport." }
hubs:
  - { name: Cairo International Airport, is: airport, code: CAI, at: [30.1120, 31.3970], by: taxi, minutes: 50, how: "Arrange a hotel car or order an Uber from the car park, and ignore offers in the hall." }
  - { name: Sphinx International Airport, is: airport, code: SPX, at: [30.1090, 30.8950], by: taxi, minutes: 65, how: "Book a transfer ahead, as few cars wait this far west." }
  - { name: Ramses Station, is: station, at: [30.0630, 31.2470], by: metro, minutes: 20, how: "Al-Shohadaa metro, under the square, is three stops from Sadat at Tahrir." }
dishes:
  - { name: koshari, for: meal, diets: [vegetarian, vegan], about: "Rice, macaroni, lentils and fried onion with tomato sauce and garlic vinegar." }
  - { name: ful medames, for: meal, diets: [vegetarian, vegan], about: "Broad beans stewed overnight and sold from breakfast carts." }
  - { name: taameya, for: snack, diets: [vegetarian, vegan], about: "Egypt's falafel, made from broad beans and bright green inside." }
  - { name: molokhia, for: meal, about: "A slippery, garlicky soup of jute leaves, served with rabbit or chicken." }
  - { name: stuffed pigeon, for: meal, diets: [halal], about: "A whole bird filled with rice or green wheat and eaten with the fingers." }
  - { name: om ali, for: snack, diets: [vegetarian], about: "Pastry baked in sweet milk with nuts." }
  - { name: karkadeh, for: drink, diets: [vegetarian, vegan], about: "Tart crimson hibiscus, hot or iced." }
sights:
  - { name: Pyramids of Giza, aka: [Giza pyramid complex, Great Pyramid of Giza, Great Sphinx, Great Sphinx of Giza], is: ruins, area: Giza, at: [29.9792, 31.1342], fame: 5, minutes: 220, tags: [history, architecture, views], setting: outdoor, price: 2, hours: "07:00-16:30", best: morning, kids: great, effort: moderate,
      why: "Three royal tombs and the Great Sphinx", about: "Shuttle buses link the pyramids, the panorama point and the Sphinx on one entry; going inside costs extra and is hot and cramped.", tip: "The main entrance is now the visitor centre on the Fayoum road. Refuse anything offered as a gift." }
  - { name: Grand Egyptian Museum, aka: [GEM], is: museum, area: Giza, at: [29.9945, 31.1195], fame: 5, minutes: 225, tags: [history, art, architecture], setting: indoor, price: 3, hours: "09:00-18:00; We,Sa 09:00-21:00", kids: great, book: required,
      why: "Everything from Tutankhamun's tomb", about: "A staircase of colossi leads to twelve main galleries, and Khufu's cedar boat has its own hall.", tip: "Buy timed tickets only from the official website." }
  - { name: Khan el-Khalili, is: market, area: Islamic Cairo, at: [30.0477, 31.2623], fame: 5, minutes: 90, tags: [shopping, history, local-life], setting: mixed, price: 0, hours: "10:00-23:00; Fr 14:00-23:00",
      why: "Brass lamps under medieval gates", about: "The bazaar has traded since the 1380s, and first prices are an opening move; some shops shut on Sundays." }
  - { name: Egyptian Museum, aka: [Museum of Egyptian Antiquities], is: museum, area: Downtown, at: [30.0478, 31.2336], fame: 4, minutes: 135, tags: [history, art], setting: indoor, price: 2, hours: "09:00-17:00",
      why: "The Narmer Palette and Tanis gold", about: "Tutankhamun has left, but the pink 1902 building is still crammed with masterpieces in wooden cases." }
  - { name: Citadel and Muhammad Ali Mosque, aka: [Cairo Citadel, Citadel of Saladin, Alabaster Mosque], is: castle, area: Citadel quarter, at: [30.0290, 31.2605], fame: 4, minutes: 110, tags: [history, views, religion], setting: mixed, price: 2, hours: "08:00-16:30; Fr 08:00-11:00,14:00-16:30", effort: moderate,
      why: "Egypt's seat of power for 700 years", about: "Saladin's walls hold an Ottoman-style mosque and a terrace from which the pyramids sometimes show." }
  - { name: Al-Muizz Street, aka: [Muizz Street], is: quarter, area: Islamic Cairo, at: [30.0515, 31.2617], fame: 4, minutes: 70, tags: [architecture, history, local-life], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "A floodlit kilometre of minarets", about: "The Fatimid high street runs north between mosques and fountains to the gate of Bab al-Futuh." }
  - { name: National Museum of Egyptian Civilization, aka: [NMEC], is: museum, area: Coptic Cairo, at: [30.0083, 31.2482], fame: 4, minutes: 105, tags: [history], setting: indoor, price: 2, hours: "09:00-17:00",
      why: "Face to face with Ramses II", about: "Twenty royal mummies lie in a dark crypt beneath one hall that spans all Egyptian history." }
  - { name: Sultan Hassan and Al-Rifai mosques, aka: [Mosque-Madrasa of Sultan Hasan], is: mosque, area: Citadel quarter, at: [30.0323, 31.2563], fame: 4, minutes: 75, tags: [architecture, religion], setting: mixed, price: 1, hours: "09:00-16:30; Fr 09:00-11:00,14:00-16:30",
      why: "Mamluk building at its mightiest", about: "Four vast arches of the 1350s stand across a lane from the tombs of King Farouk and the last Shah of Iran." }
  - { name: Hanging Church, aka: [Al-Muallaqa], is: church, area: Coptic Cairo, at: [30.0053, 31.2302], fame: 4, minutes: 35, tags: [religion, history], setting: indoor, price: 0, hours: "09:00-16:00; Fr,Su 11:30-16:00",
      why: "A nave laid over a Roman gate", about: "Ebony and ivory screens stand beneath a roof shaped like Noah's ark." }
  - { name: Mosque of Ibn Tulun, is: mosque, area: Citadel quarter, at: [30.0288, 31.2497], fame: 4, minutes: 50, tags: [architecture, religion, views], setting: outdoor, price: 0, hours: "09:00-16:00; Fr 09:00-11:00,14:00-16:00", effort: moderate,
      why: "A spiral minaret and great stillness", about: "Finished in 879, it is the oldest mosque in the city to keep its first form." }
  - { name: Felucca on the Nile, is: boat, area: Garden City, at: [30.0365, 31.2292], fame: 4, minutes: 60, tags: [views], setting: outdoor, price: 2, hours: "10:00-21:00", best: sunset, kids: great,
      why: "An hour out of earshot of the traffic", about: "Lateen-sailed boats are hired whole from the Dok Dok landing; agree the price before boarding." }
  - { name: Al-Azhar Mosque, is: mosque, area: Islamic Cairo, at: [30.0458, 31.2625], fame: 4, minutes: 40, tags: [religion, architecture], setting: mixed, price: 0, hours: "09:00-17:00; Fr 14:30-17:00",
      why: "A thousand years of teaching", about: "Students recite around a white marble court founded in 970; women need a scarf and a long skirt." }
  - { name: Qalawun Complex, is: mosque, area: Islamic Cairo, at: [30.0495, 31.2609], fame: 3, minutes: 50, tags: [architecture, history], setting: indoor, price: 1, hours: "09:00-16:30",
      why: "Cairo's most lavish tomb chamber", about: "A sultan's mausoleum, school and hospital of 1285, on a ticket shared with its neighbours." }
  - { name: Al-Azhar Park, is: park, area: Islamic Cairo, at: [30.0408, 31.2652], fame: 3, minutes: 75, tags: [nature, views], setting: outdoor, price: 1, hours: "09:00-22:00", best: sunset, kids: great,
      why: "Hear the dusk call from every minaret", about: "The Aga Khan's trust turned five centuries of rubble into lawns and water channels." }
  - { name: Coptic Museum, is: museum, area: Coptic Cairo, at: [30.0060, 31.2303], fame: 3, minutes: 75, tags: [art, history, religion], setting: indoor, price: 1, hours: "09:00-16:30", kids: dull,
      why: "Where the ankh turns into the cross", about: "Monastery frescoes, textiles and pages of the Nag Hammadi gospels under carved ceilings." }
  - { name: Church of St Sergius and Bacchus, aka: [Abu Serga], is: church, area: Coptic Cairo, at: [30.0058, 31.2309], fame: 3, minutes: 25, tags: [religion, history], setting: indoor, price: 0, hours: "09:00-16:00; Su 11:30-16:00",
      why: "The Holy Family's reputed refuge", about: "A sunken lane of booksellers leads to a basilica built over the cave." }
  - { name: Ben Ezra Synagogue, is: synagogue, area: Coptic Cairo, at: [30.0058, 31.2312], fame: 3, minutes: 20, tags: [religion, history], setting: indoor, price: 0, hours: "09:00-16:00",
      why: "Where the Cairo Geniza was found", about: "Its storeroom preserved hundreds of thousands of medieval letters and contracts." }
  - { name: Gayer-Anderson Museum, aka: [Bayt al-Kritliyya], is: museum, area: Citadel quarter, at: [30.0284, 31.2508], fame: 3, minutes: 55, tags: [architecture, art], setting: indoor, price: 1, hours: "09:00-16:00", effort: moderate,
      why: "A British major's Ottoman hideaway", about: "Two joined houses with a secret gallery and a latticed roof used in a Bond film." }
  - { name: Bab Zuweila, is: viewpoint, area: Islamic Cairo, at: [30.0428, 31.2578], fame: 3, minutes: 40, tags: [views, history], setting: mixed, price: 1, hours: "09:00-16:00", effort: hard,
      why: "Climb a minaret on the south gate", about: "Dark spiral stairs end on narrow balconies over the whole medieval city." }
  - { name: Street of the Tentmakers, aka: [Khayamiya], is: market, area: Islamic Cairo, at: [30.0420, 31.2574], fame: 3, minutes: 35, tags: [shopping, art], setting: mixed, price: 0, hours: "Mo-Sa 10:00-19:00; Fr 14:00-19:00", best: morning,
      why: "Appliqué stitched while you watch", about: "Men sit cross-legged sewing hangings in a roofed market of about 1650." }
  - { name: Cairo Tower, aka: [Borg al-Qahira], is: viewpoint, area: Zamalek, at: [30.0459, 31.2243], fame: 3, minutes: 65, tags: [views], setting: mixed, price: 1, hours: "09:00-23:00", best: sunset,
      why: "The Nile from a concrete lotus", about: "Nasser's 187-metre lattice has one small lift, so expect to queue." }
  - { name: Manial Palace, aka: [Prince Mohamed Ali Palace], is: palace, area: Garden City, at: [30.0274, 31.2295], fame: 3, minutes: 80, tags: [architecture, art], setting: mixed, price: 1, hours: "09:00-16:00",
      why: "A prince's rooms in every Islamic style", about: "Tiled salons and a gilded throne hall stand among banyans on Roda Island." }
  - { name: Cave Church, aka: [Monastery of St Simon the Tanner], is: church, area: Mokattam, at: [30.0307, 31.2765], fame: 3, minutes: 65, tags: [religion, local-life], setting: mixed, price: 0, hours: "09:00-17:00",
      why: "An amphitheatre inside a cliff", about: "The city's Christian rubbish collectors carved it out, and the way up passes through their sorting streets.", tip: "Ask your driver to wait, as cars are hard to find there." }
  - { name: Bayt al-Suhaymi, is: museum, area: Islamic Cairo, at: [30.0522, 31.2625], fame: 3, minutes: 40, tags: [architecture, history], setting: mixed, price: 1, hours: "09:00-16:00",
      why: "How a rich family kept cool", about: "Turned-wood screens and wind catchers surround the garden court of a house begun in 1648." }
  - { name: Talaat Harb Street and Tahrir Square, aka: [Tahrir Square], is: quarter, area: Downtown, at: [30.0465, 31.2375], fame: 3, minutes: 55, tags: [architecture, local-life], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Window-shopping with half of Cairo", about: "Old cinemas and pavement cafés run north-east from the square of the 2011 revolution.", tip: "Do not photograph police or government buildings." }
  - { name: Museum of Islamic Art, is: museum, area: Downtown, at: [30.0446, 31.2527], fame: 3, minutes: 90, tags: [art, history], setting: indoor, price: 1, hours: "09:00-17:00; Fr 09:00-11:30,13:30-17:00",
      why: "Enamelled lamps and carved doors", about: "The finest fittings of the city's mosques, well lit and seldom crowded." }
  - { name: Abdeen Palace Museum, aka: [Abdeen Palace], is: museum, area: Downtown, at: [30.0425, 31.2480], fame: 2, minutes: 70, tags: [history], setting: indoor, price: 1, hours: "Sa-Th 09:00-15:00",
      why: "Royal guns, medals and silver", about: "The lower halls of the khedives' palace are open, though not the state rooms." }
  - { name: Nilometer, aka: [Roda Island Nilometer], is: landmark, area: Coptic Cairo, at: [30.0070, 31.2250], fame: 2, minutes: 35, tags: [science, history], setting: indoor, price: 1, hours: "09:00-16:00",
      why: "The column that set the year's taxes", about: "A stone well of 861 measured the flood at the tip of Roda Island." }
  - { name: Umm Kulthum Museum, is: museum, area: Coptic Cairo, at: [30.0078, 31.2250], fame: 1, minutes: 30, tags: [music], setting: indoor, price: 1, hours: "09:00-15:30", kids: dull,
      why: "The great singer's dark glasses", about: "Gowns, recordings and film of a funeral that drew millions." }
  - { name: Al-Hakim Mosque, is: mosque, area: Islamic Cairo, at: [30.0545, 31.2637], fame: 2, minutes: 30, tags: [religion, architecture], setting: mixed, price: 0, hours: "09:00-17:00; Fr 14:00-17:00",
      why: "A gleaming court by the north wall", about: "An eccentric caliph's mosque served as prison and storehouse before the Bohra community restored it." }
  - { name: Mosque of Amr ibn al-As, is: mosque, area: Coptic Cairo, at: [30.0101, 31.2331], fame: 2, minutes: 30, tags: [religion, history], setting: mixed, price: 0, hours: "09:00-16:00; Fr 14:00-16:00",
      why: "The site of Egypt's first mosque", about: "Founded in 642 and enlarged many times into a forest of columns." }
  - { name: Qaytbay Complex, aka: [Funerary complex of Sultan Qaytbay, City of the Dead], is: mosque, area: Mokattam, at: [30.0439, 31.2750], fame: 2, minutes: 50, tags: [architecture, history], setting: mixed, price: 0, hours: "Sa-Th 09:00-16:00",
      why: "The carved dome on the pound note", about: "It stands in the inhabited Northern Cemetery, near a glassblower's workshop." }
  - { name: Aqsunqur Mosque, aka: [Blue Mosque], is: mosque, area: Citadel quarter, at: [30.0362, 31.2603], fame: 2, minutes: 30, tags: [architecture, religion], setting: mixed, price: 1, hours: "Sa-Th 09:00-16:00",
      why: "Blue tiles on Darb al-Ahmar", about: "An Ottoman officer lined a 14th-century prayer wall with cypresses and tulips." }
  - { name: Baron Empain Palace, is: palace, area: Heliopolis, at: [30.0867, 31.3303], fame: 2, minutes: 60, tags: [architecture, history], setting: mixed, price: 1, hours: "09:00-16:30",
      why: "A Hindu temple of a house", about: "The Belgian tram magnate who founded Heliopolis had it cast in concrete by 1911." }
  - { name: Museum of Modern Egyptian Art, is: gallery, area: Zamalek, at: [30.0433, 31.2247], fame: 2, minutes: 60, tags: [art], setting: indoor, price: 1, hours: "Tu-Th,Sa,Su 10:00-15:00", kids: dull,
      why: "Mahmoud Said and his successors", about: "The state's 20th-century paintings hang in the grounds of the Opera House." }
  - { name: Mahmoud Khalil Museum, aka: [Mohamed Mahmoud Khalil Museum], is: gallery, area: Zamalek, at: [30.0357, 31.2197], fame: 2, minutes: 60, tags: [art], setting: indoor, price: 1, hours: "Tu-Th,Sa,Su 10:00-15:00", kids: dull,
      why: "Monet and Gauguin beside the Nile", about: "A politician's French collection in his Dokki mansion; bring your passport." }
  - { name: Aquarium Grotto Garden, aka: [Fish Garden], is: garden, area: Zamalek, at: [30.0565, 31.2187], fame: 1, minutes: 40, tags: [nature], setting: outdoor, price: 1, hours: "09:00-16:00", kids: great,
      why: "Mock caves with more bats than fish", about: "A khedive's folly of 1867 with tunnels and mounds for scrambling." }
  - { name: Wissa Wassef Art Centre, aka: [Ramses Wissa Wassef Art Center], is: gallery, area: Giza, at: [29.9680, 31.1700], fame: 2, minutes: 60, tags: [art, architecture], setting: mixed, price: 0, hours: "Tu-Th,Sa,Su 10:00-16:00", book: advised,
      why: "Tapestries woven without a sketch", about: "Villagers in Harraniya work in mud-brick studios with wool dyed from the garden." }
  - { name: Cairo Jazz Club, is: nightlife, area: Zamalek, at: [30.0622, 31.2120], fame: 2, minutes: 110, tags: [music, nightlife], setting: indoor, price: 2, hours: "Tu-Su 20:00-02:00", best: evening, kids: no, book: required,
      why: "Egyptian bands, only sometimes jazz", about: "A small Agouza club for over-25s, with a choosy door." }
  - { name: Souq al-Fustat, is: shop, area: Coptic Cairo, at: [30.0085, 31.2315], fame: 1, minutes: 35, tags: [shopping, art], setting: mixed, price: 0, hours: "10:00-17:00",
      why: "Local crafts with price tags", about: "A quiet arcade of potters, weavers and leather workers." }
  - { name: Child Museum, aka: ["Children's Civilization and Creativity Center"], is: museum, area: Heliopolis, at: [30.1025, 31.3375], fame: 1, minutes: 100, tags: [science, history], setting: mixed, price: 1, hours: "09:00-14:00", kids: great,
      why: "Play at being an archaeologist", about: "Guided hands-on rooms about the Nile and the pharaohs, set in a wooded park." }
eateries:
  - { name: Koshary Abou Tarek, area: Downtown, at: [30.0503, 31.2378], cuisine: [egyptian], price: 1, serves: [lunch, dinner], diets: [vegetarian, vegan, halal], hours: "08:00-23:00", kids: great, why: "Several floors serving a single dish" }
  - { name: Felfela, area: Downtown, at: [30.0463, 31.2383], cuisine: [egyptian], price: 2, serves: [lunch, dinner], diets: [vegetarian, halal], hours: "10:00-23:00", why: "Ful and taameya since 1959" }
  - { name: Café Riche, area: Downtown, at: [30.0470, 31.2383], cuisine: [egyptian, cafe], price: 2, serves: [lunch, dinner, drinks], hours: "10:00-23:00", why: "Beer where writers and plotters met" }
  - { name: El Abd, area: Downtown, at: [30.0498, 31.2400], cuisine: [bakery], price: 1, serves: [snack], diets: [vegetarian], hours: "09:00-23:00", kids: great, why: "Basbousa and mango ice cream" }
  - { name: El Fishawy, area: Islamic Cairo, at: [30.0476, 31.2625], cuisine: [cafe], price: 1, serves: [snack], hours: "08:00-02:00", why: "Mint tea among clouded mirrors" }
  - { name: Naguib Mahfouz Café, aka: [Khan El Khalili Restaurant], area: Islamic Cairo, at: [30.0481, 31.2617], cuisine: [egyptian], price: 3, serves: [lunch, dinner], diets: [halal, vegetarian], hours: "10:00-24:00", why: "Cool and calm inside the bazaar" }
  - { name: Farahat, area: Islamic Cairo, at: [30.0467, 31.2615], cuisine: [egyptian, grill], price: 1, serves: [lunch, dinner], diets: [halal], hours: "12:00-24:00", why: "Stuffed pigeon at alley tables" }
  - { name: El Gahsh, area: Citadel quarter, at: [30.0305, 31.2455], cuisine: [egyptian], price: 1, serves: [breakfast, lunch], diets: [vegetarian], hours: "07:00-23:00", why: "Sayyida Zeinab's best-known beans" }
  - { name: Abou El Sid, area: Zamalek, at: [30.0595, 31.2240], cuisine: [egyptian], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "13:00-24:00", book: advised, why: "Rabbit molokhia behind a huge door" }
  - { name: Zööba Zamalek, area: Zamalek, at: [30.0612, 31.2195], cuisine: [egyptian], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian, vegan, halal], hours: "08:00-24:00", kids: great, why: "Street food from a spotless kitchen" }
  - { name: Maison Thomas, area: Zamalek, at: [30.0593, 31.2237], cuisine: [pizza], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "09:00-24:00", why: "Pizza from a 1920s delicatessen" }
  - { name: Le Pacha 1901, area: Zamalek, at: [30.0535, 31.2275], cuisine: [international], price: 3, serves: [lunch, dinner], hours: "12:30-24:00", why: "Several restaurants on a moored boat" }
  - { name: Taboula, area: Garden City, at: [30.0405, 31.2335], cuisine: [lebanese], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-24:00", why: "A long mezze list in a basement" }
  - { name: 139 at Mena House, area: Giza, at: [29.9855, 31.1335], cuisine: [international], price: 4, serves: [breakfast, lunch, dinner], diets: [vegetarian], hours: "07:00-23:00", book: required, why: "A garden table below the Great Pyramid" }
  - { name: 9 Pyramids Lounge, area: Giza, at: [29.9655, 31.1285], cuisine: [egyptian], price: 3, serves: [breakfast, lunch], diets: [halal, vegetarian], hours: "08:30-16:00", book: advised, why: "Feteer on cushions in the desert", tip: "It is inside the site, so you need a pyramids ticket." }
  - { name: Abou Shakra Pyramids, area: Giza, at: [29.9752, 31.1410], cuisine: [egyptian, grill], price: 2, serves: [lunch, dinner], diets: [halal], hours: "11:00-23:00", why: "Kofta opposite the Sphinx gate" }
  - { name: Old Cairo Restaurant, area: Coptic Cairo, at: [30.0070, 31.2300], cuisine: [egyptian], price: 1, serves: [lunch], diets: [vegetarian], hours: "09:00-18:00", why: "A simple lunch on Mar Girgis Street" }
dayTrips:
  - { name: Saqqara and Dahshur, at: [29.8450, 31.2200], by: car, minutes: 65, around: car,
      how: "Hire a driver for the whole day, since no cars can be hailed at the sites.", about: "The desert cemeteries where Egypt learned to build pyramids.",
      sights: [
        { name: Step Pyramid of Djoser, aka: [Pyramid of Djoser, Saqqara], is: ruins, at: [29.8710, 31.2168], fame: 4, minutes: 160, tags: [history, architecture, art], setting: outdoor, price: 2, hours: "08:00-16:30", best: morning, effort: moderate,
          why: "The first pyramid of all", about: "Imhotep's six tiers stand among tombs carved with fishing, farming and hippo hunts." },
        { name: Red and Bent Pyramids, aka: [Red Pyramid, Dahshur], is: ruins, at: [29.8088, 31.2062], fame: 4, minutes: 100, tags: [history, adventure], setting: outdoor, price: 1, hours: "08:00-16:00", effort: hard,
          why: "Crawl inside with nobody else about", about: "Both of Sneferu's pyramids can be entered down long, low shafts." },
        { name: Memphis, aka: [Mit Rahina], is: museum, at: [29.8495, 31.2545], fame: 3, minutes: 35, tags: [history], setting: mixed, price: 1, hours: "08:00-16:00",
          why: "A fallen colossus of Ramses II", about: "A garden of statues is almost all that remains of the first capital." } ] }
  - { name: Alexandria, at: [31.2000, 29.9000], by: train, minutes: 175, around: taxi,
      how: "Take an early express from Ramses Station, where foreigners pay a higher fare, or hire a driver.", about: "Cleopatra's capital is now a long, weathered city on the Mediterranean.",
      sights: [
        { name: Bibliotheca Alexandrina, is: landmark, at: [31.2089, 29.9092], fame: 4, minutes: 80, tags: [architecture, history], setting: indoor, price: 1, hours: "Su-Th 10:00-17:00; Sa 10:00-14:00",
          why: "A reading room under a tilted disc", about: "The 2002 successor to the ancient library is walled with letters from the world's scripts." },
        { name: Catacombs of Kom el Shoqafa, is: ruins, at: [31.1786, 29.8930], fame: 4, minutes: 55, tags: [history, art], setting: indoor, price: 1, hours: "09:00-16:30", effort: moderate,
          why: "Anubis dressed as a legionary", about: "A spiral stair descends to Roman-era tombs that mix three religions' imagery." },
        { name: Citadel of Qaitbay, is: castle, at: [31.2139, 29.8856], fame: 4, minutes: 60, tags: [history, views], setting: mixed, price: 1, hours: "09:00-17:00", kids: great,
          why: "A fort on the stump of the Pharos", about: "It was built in 1477, partly from the stones of the fallen lighthouse." } ],
      eateries: [ { name: Mohamed Ahmed, at: [31.1995, 29.9005], cuisine: [egyptian], price: 1, serves: [breakfast, lunch], diets: [vegetarian], hours: "07:00-23:00", why: "Alexandrian ful and fried cheese" } ] }
  - { name: Fayoum, aka: [Faiyum], at: [29.3000, 30.3000], by: car, minutes: 135, around: car,
      how: "Go with a licensed tour in a four-wheel drive and carry your passport for checkpoints.", about: "A farming oasis edged by lakes and fossil-strewn desert.",
      sights: [
        { name: Wadi Al-Hitan, aka: [Valley of the Whales], is: nature, at: [29.2650, 30.0230], fame: 3, minutes: 120, tags: [nature, science], setting: outdoor, price: 2, hours: "08:00-16:30", kids: great, effort: moderate,
          why: "Whale skeletons lying in the sand", about: "A shadeless trail passes 40-million-year-old animals that still had hind legs." },
        { name: Wadi El Rayan waterfalls, is: nature, at: [29.2150, 30.4225], fame: 2, minutes: 45, tags: [nature], setting: outdoor, price: 1, hours: "08:00-17:00",
          why: "Blue lakes between dunes", about: "Farm drainage spills over a low ledge from one lake to the next." },
        { name: Tunis Village, is: quarter, at: [29.3990, 30.4900], fame: 2, minutes: 60, tags: [art, shopping], setting: mixed, price: 0, hours: "10:00-18:00",
          why: "Potteries above Lake Qarun", about: "A Swiss ceramicist taught the village children, who now run their own studios." } ] }
