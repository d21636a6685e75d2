name: Istanbul
aka: [İstanbul, Constantinople, Estambul, Stamboul]
depth: full
country: TR
region: europe
timeZone: Europe/Istanbul
at: [41.0095, 28.9765]
categories: [city]
tagline: Domes, bazaars and ferries to Asia
expect: >-
  The Byzantine and Ottoman monuments crowd one walkable peninsula, while most of the eating and drinking happens across the
  water in Beyoğlu and Kadıköy. Hills are steep, traffic is slow and foreigners pay high prices at the main sights.
  Mosques pause visits for five daily prayers and for Friday midday; cover shoulders and knees, and women their hair.
  The bazaars shut for the holidays that end Ramadan and mark the Feast of Sacrifice.
highlights:
  - The dome of Hagia Sophia from its gallery
  - Tea on the deck of a ferry to the Asian shore
  - The tiled rooms of the Topkapı harem
  - A scrub on hot marble in an Ottoman bath
  - A long evening of meze and rakı in Beyoğlu
bestMonths: [4, 5, 6, 9, 10]
nights: [4, 6]
climate:
  highC: [9, 10, 12, 17, 22, 27, 29, 30, 26, 20, 15, 11]
  lowC: [4, 4, 5, 9, 14, 18, 21, 22, 18, 14, 9, 6]
  rainDays: [12, 11, 9, 6, 5, 4, 2, 3, 5, 8, 9, 12]
transport:
  mode: tram
  kmh: 16
  accessMinutes: 12
  advice: >-
    Load an Istanbulkart for trams, metro, funiculars, buses and ferries; a bank card works too but costs more.
    Tram T1 joins the Grand Bazaar, Sultanahmet, Eminönü and Karaköy, and T5 follows the Golden Horn to Balat and Eyüp.
    Cross to Asia by ferry or on the Marmaray railway. Order taxis by app and insist on the meter.
  links:
    - [Kadıköy, Sultanahmet, ferry, 50]
    - [Kadıköy, Eminönü, ferry, 40]
    - [Kadıköy, Bazaar Quarter, ferry, 55]
    - [Kadıköy, Galata, ferry, 40]
    - [Kadıköy, Beyoğlu, ferry, 50]
    - [Kadıköy, Beşiktaş, ferry, 45]
    - [Kadıköy, Balat, ferry, 65]
    - [Kadıköy, Eyüp, ferry, 75]
    - [Kadıköy, Hasköy, ferry, 70]
    - [Kadıköy, Bebek, ferry, 75]
    - [Kadıköy, Üsküdar, bus, 35]
    - [Üsküdar, Sultanahmet, train, 35]
    - [Üsküdar, Eminönü, ferry, 35]
    - [Üsküdar, Bazaar Quarter, train, 40]
    - [Üsküdar, Galata, ferry, 35]
    - [Üsküdar, Beyoğlu, ferry, 45]
    - [Üsküdar, Beşiktaş, ferry, 30]
    - [Üsküdar, Balat, ferry, 55]
    - [Üsküdar, Eyüp, ferry, 70]
    - [Üsküdar, Hasköy, ferry, 65]
    - [Üsküdar, Bebek, ferry, 60]
    - [Beylerbeyi, Üsküdar, bus, 30]
    - [Beylerbeyi, Kadıköy, bus, 45]
    - [Beylerbeyi, Sultanahmet, train, 55]
    - [Beylerbeyi, Eminönü, ferry, 55]
    - [Beylerbeyi, Bazaar Quarter, train, 60]
    - [Beylerbeyi, Galata, ferry, 55]
    - [Beylerbeyi, Beyoğlu, taxi, 45]
    - [Beylerbeyi, Beşiktaş, ferry, 45]
    - [Beylerbeyi, Balat, taxi, 50]
    - [Beylerbeyi, Eyüp, taxi, 50]
    - [Beylerbeyi, Hasköy, taxi, 45]
    - [Beylerbeyi, Bebek, taxi, 45]
    - [Bebek, Beşiktaş, bus, 35]
    - [Bebek, Beyoğlu, bus, 50]
    - [Bebek, Galata, bus, 55]
    - [Bebek, Eminönü, bus, 60]
    - [Bebek, Sultanahmet, bus, 70]
    - [Bebek, Bazaar Quarter, metro, 60]
    - [Hasköy, Balat, taxi, 20]
    - [Hasköy, Eyüp, taxi, 20]
    - [Hasköy, Eminönü, bus, 35]
    - [Hasköy, Sultanahmet, bus, 50]
    - [Hasköy, Bazaar Quarter, bus, 45]
    - [Hasköy, Galata, bus, 30]
    - [Hasköy, Beyoğlu, bus, 30]
    - [Beşiktaş, Beyoğlu, bus, 30]
areas:
  - { name: Sultanahmet, aka: [Old City, Historic Peninsula], at: [41.0070, 28.9780], stay: true,
      about: "The great monuments within ten minutes of each other, among small hotels and carpet shops that go quiet at night." }
  - { name: Eminönü, aka: [Sirkeci], at: [41.0160, 28.9730], stay: true,
      about: "Ferry piers, wholesale lanes and the old railway terminus at the mouth of the Golden Horn." }
  - { name: Bazaar Quarter, aka: [Beyazıt, Süleymaniye, Çemberlitaş], at: [41.0125, 28.9650],
      about: "Trading inns, workshops and imperial mosques along the ridge of the old city." }
  - { name: Galata, aka: [Karaköy, Tophane], at: [41.0248, 28.9760], stay: true,
      about: "The former Genoese colony, dropping from its tower to a waterfront of cafés and galleries." }
  - { name: Beyoğlu, aka: [Pera, Taksim, Cihangir], at: [41.0335, 28.9780], stay: true,
      about: "The 19th-century embassy district, where taverns and bars stay loud until late." }
  - { name: Beşiktaş, aka: [Ortaköy, Yıldız], at: [41.0430, 29.0070],
      about: "A student and football district wedged between the last sultans' palaces." }
  - { name: Bebek, aka: [Arnavutköy, Rumelihisarı, Emirgan], at: [41.0830, 29.0500],
      about: "A string of wealthy former villages on the European shore of the Bosphorus." }
  - { name: Balat, aka: [Fener, Edirnekapı], at: [41.0300, 28.9470],
      about: "The old Jewish and Greek quarters, rising from the Golden Horn to the land walls." }
  - { name: Eyüp, aka: [Eyüpsultan], at: [41.0490, 28.9340],
      about: "A place of pilgrimage and burial near the head of the Golden Horn." }
  - { name: Hasköy, aka: [Sütlüce], at: [41.0480, 28.9480],
      about: "Former dockyards and foundries on the north bank of the Golden Horn." }
  - { name: Kadıköy, aka: [Moda], at: [40.9890, 29.0250], stay: true,
      about: "The young, secular heart of the Asian side, with food shops by day and bars by night." }
  - { name: Üsküdar, aka: [Salacak, Kuzguncuk], at: [41.0260, 29.0150],
      about: "A devout Asian waterfront that looks west at the whole skyline." }
  - { name: Beylerbeyi, aka: [Çamlıca], at: [41.0380, 29.0520],
      about: "The Asian end of the first Bosphorus bridge and the hills behind it." }
hubs:
  - { name: Istanbul Airport, aka: [İstanbul Havalimanı], is: airport, code: IST, at: [41.2608, 28.7425], by: taxi, minutes: 65,
      how: "A taxi takes about an hour. By rail, take metro M11 to Gayrettepe and change to M2, allowing 90 minutes." }
  - { name: Sabiha Gökçen Airport, is: airport, code: SAW, at: [40.9053, 29.3169], by: metro, minutes: 90,
      how: "Ride metro M4 to Ayrılık Çeşmesi, then the Marmaray under the Bosphorus to Sirkeci." }
  - { name: Söğütlüçeşme station, is: station, at: [40.9907, 29.0378], by: train, minutes: 30,
      how: "Fast trains from Ankara and Konya stop here, three Marmaray stops from Sirkeci." }
  - { name: Esenler coach station, aka: [Büyük Otogar], is: coach, at: [41.0402, 28.8945], by: metro, minutes: 45,
      how: "Take metro M1 to Aksaray and walk to Yusufpaşa for tram T1." }
  - { name: Galataport cruise terminal, is: port, at: [41.0268, 28.9848], by: tram, minutes: 25,
      how: "Tram T1 runs from Tophane, outside the terminal, to Sultanahmet." }
dishes:
  - { name: meze, for: meal, diets: [vegetarian], about: "Small plates of aubergine, beans, greens and yoghurt, chosen from a tray and shared." }
  - { name: İskender kebab, for: meal, diets: [halal], about: "Sliced döner over bread, with tomato sauce, yoghurt and browned butter." }
  - { name: balık ekmek, for: snack, about: "Grilled mackerel with onion and lettuce in half a loaf, sold by the Galata Bridge." }
  - { name: simit, for: snack, diets: [vegetarian, vegan], about: "A ring of bread dipped in grape molasses and sesame, from a red street cart." }
  - { name: lahmacun, for: meal, diets: [halal], about: "Thin flatbread baked with spiced mince, then rolled around parsley and lemon." }
  - { name: menemen, for: meal, diets: [vegetarian], about: "Eggs scrambled soft with tomato and green pepper, served in the pan." }
  - { name: baklava, for: snack, diets: [vegetarian], about: "Forty sheets of pastry with butter, syrup and Gaziantep pistachios." }
  - { name: Turkish coffee, for: drink, diets: [vegetarian, vegan], about: "Simmered with its grounds; say how much sugar you want when you order." }
sights:
  - { name: Hagia Sophia, aka: [Ayasofya, Aya Sofya, St Sophia], is: mosque, area: Sultanahmet, at: [41.0082, 28.9808], fame: 5, minutes: 75, tags: [architecture, history, religion], setting: indoor, price: 3, hours: "09:00-19:00; Fr 09:00-12:00,14:30-19:00", best: morning, effort: moderate,
      why: "Justinian's dome, standing since 537", about: "A cathedral, then a mosque, a museum and a mosque again, whose mosaics and nave visitors see from the upper gallery.", tip: "The visitors' entrance faces the fountain by the Topkapı gate. Expect scaffolding while the dome is strengthened." }
  - { name: Topkapı Palace, aka: [Topkapı Sarayı, Seraglio], is: palace, area: Sultanahmet, at: [41.0115, 28.9833], fame: 5, minutes: 195, tags: [history, architecture, art], setting: mixed, price: 3, hours: "We-Mo 09:00-17:00; Jan 1 off", best: morning, effort: moderate, book: advised,
      why: "Four centuries of sultans at home", about: "Courtyards and pavilions above the Bosphorus, with the harem, the treasury and relics of the Prophet.", tip: "See the harem first, before its corridors fill." }
  - { name: Blue Mosque, aka: [Sultanahmet Camii, Sultan Ahmed Mosque], is: mosque, area: Sultanahmet, at: [41.0054, 28.9768], fame: 5, minutes: 45, tags: [architecture, religion], setting: indoor, price: 0, hours: "08:30-11:30,14:00-16:30; Fr 14:30-16:30",
      why: "Six minarets and 20,000 İznik tiles", about: "Ahmed I's answer to Hagia Sophia, finished in 1617 under a cascade of domes.", tip: "Visiting times shift with the prayers and are posted at the gate." }
  - { name: Grand Bazaar, aka: [Kapalıçarşı, Covered Bazaar], is: market, area: Bazaar Quarter, at: [41.0107, 28.9680], fame: 5, minutes: 90, tags: [shopping, history], setting: indoor, price: 0, hours: "Mo-Sa 09:00-19:00; Oct 29 off",
      why: "Sixty streets under one roof", about: "Some 4,000 shops selling gold, carpets, leather and fakes around a 15th-century strongroom.", tip: "Bargaining is expected, and accepting tea commits you to nothing." }
  - { name: Bosphorus cruise, aka: [Boğaz Turu, Bosphorus ferry], is: boat, area: Eminönü, at: [41.0177, 28.9742], fame: 5, minutes: 120, tags: [views, architecture], setting: mixed, price: 1, hours: "10:00-18:00", best: afternoon, daylight: true, kids: great,
      why: "Europe on one side, Asia on the other", about: "A loop up the strait past palaces, fortresses and wooden waterside mansions.", tip: "Buy at the Şehir Hatları or Turyol booths, never from touts. The first sails once a day and the second about hourly." }
  - { name: Basilica Cistern, aka: [Yerebatan Sarnıcı, Sunken Palace], is: landmark, area: Sultanahmet, at: [41.0084, 28.9779], fame: 4, minutes: 50, tags: [history, architecture], setting: indoor, price: 3, hours: "09:00-18:30", kids: great, book: advised,
      why: "336 columns beneath the street", about: "A sixth-century reservoir crossed on walkways, with two Medusa heads reused as column bases." }
  - { name: Süleymaniye Mosque, aka: [Süleymaniye Camii], is: mosque, area: Bazaar Quarter, at: [41.0161, 28.9640], fame: 4, minutes: 60, tags: [architecture, religion, views], setting: mixed, price: 0, hours: "09:00-12:00,14:00-17:00; Fr 14:30-17:00", effort: moderate,
      why: "Sinan's great mosque above the Horn", about: "Built for Süleyman the Magnificent, who lies in the garden next to the tomb of his wife Hürrem." }
  - { name: Spice Bazaar, aka: [Mısır Çarşısı, Egyptian Bazaar], is: market, area: Eminönü, at: [41.0166, 28.9706], fame: 4, minutes: 45, tags: [food, shopping], setting: indoor, price: 0, hours: "09:00-19:00; Oct 29 off", best: morning,
      why: "Turkish delight, pepper and dried figs", about: "An L-shaped hall of the 1660s whose rents supported the mosque next door.", tip: "Locals buy cheese, olives and coffee along the outside wall, at lower prices." }
  - { name: Dolmabahçe Palace, aka: [Dolmabahçe Sarayı], is: palace, area: Beşiktaş, at: [41.0381, 28.9975], fame: 4, minutes: 150, tags: [history, architecture], setting: indoor, price: 3, hours: "Tu-Su 09:00-17:00; Jan 1 off", best: morning,
      why: "Crystal and gilt on the waterfront", about: "The European-style palace to which the court moved in 1856, and where Atatürk died." }
  - { name: Galata Tower, aka: [Galata Kulesi], is: viewpoint, area: Galata, at: [41.0256, 28.9742], fame: 4, minutes: 60, tags: [views, history], setting: mixed, price: 3, hours: "08:30-18:15", effort: moderate,
      why: "The old city from a Genoese lookout", about: "A stone tower of 1348 with a lift most of the way up and views on every side." }
  - { name: İstiklal Avenue, aka: [İstiklal Caddesi, Istiklal Street, Grande Rue de Péra], is: quarter, area: Beyoğlu, at: [41.0338, 28.9779], fame: 4, minutes: 75, tags: [local-life, shopping, architecture], setting: outdoor, price: 0, hours: "24/7", best: afternoon,
      why: "Arcades, crowds and a red tram", about: "The pedestrian spine of Beyoğlu, lined with consulates, churches and shopping passages.", tip: "Start at Taksim Square so that the walk runs downhill." }
  - { name: Chora Church, aka: [Kariye Camii, Kariye Mosque, The Chora], is: mosque, area: Balat, at: [41.0312, 28.9391], fame: 4, minutes: 60, tags: [art, religion, history], setting: indoor, price: 2, hours: "Sa-Th 09:00-12:30,14:00-17:30",
      why: "Byzantine mosaics at close range", about: "A monastery church, now a mosque, covered in 14th-century scenes of the lives of Mary and Christ." }
  - { name: Fener and Balat lanes, aka: [Balat, Fener], is: quarter, area: Balat, at: [41.0305, 28.9485], fame: 4, minutes: 90, tags: [local-life, history, architecture], setting: outdoor, price: 0, hours: "24/7", daylight: true, effort: moderate,
      why: "Painted houses on steep cobbles", about: "Junk shops, cafés and bay-windowed terraces below the red-brick Greek college." }
  - { name: Kadıköy Market, aka: [Kadıköy Çarşısı], is: market, area: Kadıköy, at: [40.9902, 29.0248], fame: 4, minutes: 75, tags: [food, local-life], setting: outdoor, price: 0, hours: "09:00-19:00", best: morning,
      why: "Where the Asian side buys its dinner", about: "Lanes of fishmongers, pickle sellers and sweet shops just behind the ferry pier." }
  - { name: Hippodrome, aka: [Sultanahmet Square, Hippodrome of Constantinople, At Meydanı], is: square, area: Sultanahmet, at: [41.0062, 28.9757], fame: 4, minutes: 25, tags: [history], setting: outdoor, price: 0, hours: "24/7",
      why: "An obelisk where chariots raced", about: "The line of the Roman racetrack, still marked by trophies from Karnak and Delphi." }
  - { name: Galata Bridge, aka: [Galata Köprüsü], is: viewpoint, area: Eminönü, at: [41.0200, 28.9732], fame: 4, minutes: 30, tags: [views, local-life], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Anglers, ferries and minarets at dusk", about: "The crossing at the mouth of the Golden Horn, with rods along both rails at all hours." }
  - { name: Istanbul Archaeology Museums, aka: [İstanbul Arkeoloji Müzeleri], is: museum, area: Sultanahmet, at: [41.0117, 28.9813], fame: 3, minutes: 105, tags: [history, art], setting: indoor, price: 2, hours: "09:00-17:30",
      why: "Finds from across the Ottoman lands", about: "The imperial collection of classical sculpture, sarcophagi from Sidon and objects from Troy.", tip: "The buildings are being restored in turn, so ask which halls are open." }
  - { name: Ortaköy Mosque, aka: [Büyük Mecidiye Camii, Ortaköy], is: mosque, area: Beşiktaş, at: [41.0473, 29.0269], fame: 3, minutes: 50, tags: [architecture, views, food], setting: mixed, price: 0, hours: "09:00-18:00; Fr 14:30-18:00",
      why: "Baroque stonework under the bridge", about: "A small, bright mosque at the water's edge, beside a square known for stuffed baked potatoes." }
  - { name: Istanbul Modern, aka: [İstanbul Modern Sanat Müzesi], is: gallery, area: Galata, at: [41.0259, 28.9829], fame: 3, minutes: 100, tags: [art, architecture, views], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00; Jan 1 off",
      why: "Turkish art since 1945, on the quay", about: "Painting, photography and video in a Renzo Piano building with a pool on its roof." }
  - { name: Museum of Turkish and Islamic Arts, aka: [Türk ve İslam Eserleri Müzesi, Turkish and Islamic Arts Museum], is: museum, area: Sultanahmet, at: [41.0063, 28.9746], fame: 3, minutes: 75, tags: [art, history], setting: indoor, price: 2, hours: "09:00-17:30", kids: dull,
      why: "Seljuk carpets in a vizier's palace", about: "Wall-high rugs, Korans and carved doors in the house of Süleyman's friend İbrahim Pasha." }
  - { name: Rüstem Pasha Mosque, aka: [Rüstem Paşa Camii], is: mosque, area: Eminönü, at: [41.0176, 28.9687], fame: 3, minutes: 25, tags: [art, architecture, religion], setting: indoor, price: 0, hours: "10:00-17:30; Fr 14:30-17:30", effort: moderate,
      why: "Tulip tiles from floor to dome", about: "A small Sinan mosque raised over shops and reached by an easily missed staircase." }
  - { name: Gülhane Park, aka: [Gülhane Parkı], is: park, area: Sultanahmet, at: [41.0122, 28.9798], fame: 3, minutes: 45, tags: [nature], setting: outdoor, price: 0, hours: "07:00-22:00", kids: great,
      why: "Shade below the palace walls", about: "Topkapı's outer garden, with plane trees, parakeets and tulip beds in April." }
  - { name: Çemberlitaş Hamam, aka: [Çemberlitaş Hamamı], is: spa, area: Bazaar Quarter, at: [41.0086, 28.9717], fame: 3, minutes: 90, tags: [wellness, history], setting: indoor, price: 4, hours: "08:00-22:00", kids: no, book: advised,
      why: "Steam and a scrub in a bath of 1584", about: "Separate domed hot rooms for men and women, each around a heated marble slab." }
  - { name: Maiden's Tower, aka: [Kız Kulesi, Leander's Tower], is: landmark, area: Üsküdar, at: [41.0211, 29.0041], fame: 3, minutes: 70, tags: [views, history], setting: mixed, price: 3, hours: "09:30-17:00",
      why: "A lighthouse islet in the strait", about: "A former toll post and quarantine station, reached by shuttle boat.", tip: "Check whether boats are leaving from Üsküdar or Karaköy before you set out." }
  - { name: Salacak waterfront, aka: [Salacak Sahili, Üsküdar waterfront], is: viewpoint, area: Üsküdar, at: [41.0213, 29.0073], fame: 3, minutes: 45, tags: [views, local-life], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "The sun going down behind Topkapı", about: "A shore walk south of the Üsküdar piers where people gather with tea and sunflower seeds." }
  - { name: Eyüp Sultan Mosque, aka: [Eyüp Sultan Camii], is: mosque, area: Eyüp, at: [41.0480, 28.9337], fame: 3, minutes: 45, tags: [religion, history, local-life], setting: mixed, price: 0, hours: "09:30-16:30; Fr 14:30-16:30",
      why: "The city's holiest Muslim shrine", about: "The tiled tomb of a companion of the Prophet, where new sultans were girded with a sword." }
  - { name: Pierre Loti Hill, aka: [Pierre Loti Tepesi], is: viewpoint, area: Eyüp, at: [41.0541, 28.9336], fame: 3, minutes: 55, tags: [views], setting: outdoor, price: 1, hours: "08:00-22:00", best: sunset,
      why: "Tea above the Golden Horn", about: "A café terrace named after a French novelist, at the top of a short cable car.", tip: "Ride up, then walk down through the Ottoman cemetery." }
  - { name: Rahmi M. Koç Museum, aka: [Rahmi M. Koç Müzesi], is: museum, area: Hasköy, at: [41.0422, 28.9488], fame: 3, minutes: 150, tags: [science, history], setting: mixed, price: 2, hours: "Tu-Su 10:00-17:00; Dec 31,Jan 1 off", kids: great,
      why: "Cars, engines and a submarine", about: "An industrialist's collection of machines, spread through an anchor foundry and a dockyard." }
  - { name: Pera Museum, aka: [Pera Müzesi], is: gallery, area: Beyoğlu, at: [41.0318, 28.9752], fame: 3, minutes: 75, tags: [art], setting: indoor, price: 1, hours: "Tu-Sa 10:00-19:00; Su 12:00-18:00; Jan 1 off",
      why: "Home of The Tortoise Trainer", about: "Paintings of Ottoman life, Kütahya pottery and visiting shows in a former hotel." }
  - { name: Whirling dervishes at Hodjapasha, aka: [Hocapaşa Kültür Merkezi], is: show, area: Eminönü, at: [41.0142, 28.9757], fame: 3, minutes: 60, tags: [music, religion], setting: indoor, price: 3, hours: "19:00-20:15", kids: no, book: required,
      why: "The Mevlevi rite in an old bathhouse", about: "An hour of reed flute, chant and turning, watched in silence from seats around the floor.", tip: "Under-sevens are not admitted, and there is no clapping or photography." }
  - { name: Nevizade and the Flower Passage, aka: [Çiçek Pasajı, Nevizade Sokak], is: nightlife, area: Beyoğlu, at: [41.0345, 28.9778], fame: 3, minutes: 90, tags: [nightlife, food, music], setting: mixed, price: 2, hours: "17:00-01:00", best: evening, kids: no,
      why: "Rakı tables and roving musicians", about: "An arcade of 1876 and the alley of taverns behind the fish market next door.", tip: "Ignore strangers who suggest another bar; it ends in an enormous bill." }
  - { name: Rumeli Fortress, aka: [Rumelihisarı, Rumeli Hisarı], is: castle, area: Bebek, at: [41.0848, 29.0567], fame: 3, minutes: 55, tags: [history, views], setting: outdoor, price: 1, hours: "Tu-Su 09:00-17:00", effort: moderate, daylight: true,
      why: "Built in four months to shut the strait", about: "Mehmed II's castle at the narrowest point of the Bosphorus, raised a year before the conquest.", tip: "Expect to see the grounds only, as the towers and wall walks are under repair." }
  - { name: Beylerbeyi Palace, aka: [Beylerbeyi Sarayı], is: palace, area: Beylerbeyi, at: [41.0426, 29.0400], fame: 3, minutes: 75, tags: [history, architecture], setting: indoor, price: 2, hours: "Tu-Su 09:00-17:00; Jan 1 off",
      why: "A summer palace with an indoor pool", about: "The sultans' guest house of the 1860s, smaller and far quieter than Dolmabahçe." }
  - { name: Arnavutköy to Bebek shore walk, aka: [Arnavutköy Sahili], is: quarter, area: Bebek, at: [41.0675, 29.0435], fame: 3, minutes: 70, tags: [views, architecture, local-life], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Fretwork mansions and moored boats", about: "A level promenade from the timber houses of an old Greek village to the cafés of Bebek bay." }
  - { name: Moda seafront, aka: [Moda Sahili], is: park, area: Kadıköy, at: [40.9800, 29.0225], fame: 3, minutes: 60, tags: [views, local-life, nature], setting: outdoor, price: 0, hours: "24/7", best: sunset, kids: great,
      why: "Lawns, cats and the Sea of Marmara", about: "A shoreline park with playgrounds that curves round to a little pier of 1917." }
  - { name: Little Hagia Sophia, aka: [Küçük Ayasofya Camii, Church of Saints Sergius and Bacchus], is: mosque, area: Sultanahmet, at: [41.0028, 28.9720], fame: 3, minutes: 25, tags: [architecture, history, religion], setting: indoor, price: 0, hours: "09:00-17:30; Fr 14:30-17:30",
      why: "Older than its famous namesake", about: "An octagonal church turned mosque, with a Greek dedication to Justinian and Theodora running round it." }
  - { name: New Mosque, aka: [Yeni Cami], is: mosque, area: Eminönü, at: [41.0170, 28.9721], fame: 3, minutes: 25, tags: [architecture, religion], setting: indoor, price: 0, hours: "09:00-17:30; Fr 14:30-17:30",
      why: "The queen mothers' harbour mosque", about: "Begun in 1597 by one sultan's mother and completed by another nearly seventy years later." }
  - { name: Karaköy and Galataport, aka: [Karaköy], is: quarter, area: Galata, at: [41.0243, 28.9795], fame: 3, minutes: 60, tags: [nightlife, views, shopping], setting: outdoor, price: 0, hours: "10:00-23:00", best: evening,
      why: "A quay facing the floodlit old city", about: "Chandlers' alleys turned over to cafés and bars, leading to the promenade of the cruise port." }
  - { name: Kuzguncuk, is: quarter, area: Üsküdar, at: [41.0364, 29.0301], fame: 3, minutes: 60, tags: [local-life, architecture], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "A village street of wooden houses", about: "Bakeries and allotments in a valley where a mosque, churches and synagogues stand close together." }
  - { name: Museum of Innocence, aka: [Masumiyet Müzesi], is: museum, area: Beyoğlu, at: [41.0309, 28.9798], fame: 2, minutes: 60, tags: [art, history], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00; Jan 1 off", kids: dull,
      why: "A novel told in glass cabinets", about: "Orhan Pamuk's house of everyday objects from the 1970s, among the antique dealers of Çukurcuma." }
  - { name: Kılıç Ali Paşa Hamam, aka: [Kılıç Ali Paşa Hamamı], is: spa, area: Galata, at: [41.0262, 28.9805], fame: 2, minutes: 90, tags: [wellness, architecture], setting: indoor, price: 4, hours: "08:00-23:00", kids: no, book: required,
      why: "A bath built for the admiral's sailors", about: "A restored Sinan bathhouse with one large dome and an attendant for each bather.", tip: "Women bathe until about 16:00 and men afterwards." }
  - { name: Theodosius Cistern, aka: [Şerefiye Sarnıcı], is: landmark, area: Sultanahmet, at: [41.0073, 28.9727], fame: 2, minutes: 35, tags: [history, architecture], setting: indoor, price: 2, hours: "09:00-18:00", kids: great,
      why: "A light show among Roman columns", about: "A fifth-century water tank whose brick vaults serve as a projection screen." }
  - { name: Church of St George, aka: [Ecumenical Patriarchate, Aya Yorgi, "St. George's Cathedral, Istanbul"], is: church, area: Balat, at: [41.0291, 28.9518], fame: 2, minutes: 30, tags: [religion, history], setting: indoor, price: 0, hours: "09:00-16:00; Su 12:30-16:00",
      why: "The seat of the Orthodox patriarch", about: "A plain front hides a gilded icon screen and relics returned from Rome." }
  - { name: Bulgarian Iron Church, aka: [Sveti Stefan Kilisesi, Bulgarian St. Stephen Church], is: church, area: Balat, at: [41.0319, 28.9497], fame: 2, minutes: 20, tags: [architecture, religion], setting: indoor, price: 0, hours: "09:00-17:00",
      why: "A church bolted together from a kit", about: "Cast in Vienna, shipped down the Danube and opened beside the Golden Horn in 1898." }
  - { name: Tekfur Palace and the land walls, aka: [Tekfur Sarayı, Palace of the Porphyrogenitus], is: museum, area: Balat, at: [41.0339, 28.9404], fame: 2, minutes: 55, tags: [history, architecture], setting: mixed, price: 2, hours: "Tu-Su 09:00-17:00", effort: moderate,
      why: "The walls that held for 1,000 years", about: "A late Byzantine residence built into the Theodosian defences, with displays on its later life as a tile works." }
  - { name: Zeyrek Mosque, aka: [Molla Zeyrek Camii, Pantokrator Monastery], is: mosque, area: Bazaar Quarter, at: [41.0197, 28.9572], fame: 2, minutes: 35, tags: [history, religion, views], setting: indoor, price: 0, hours: "09:30-17:00; Fr 14:30-17:00", effort: moderate,
      why: "Three Byzantine churches in one", about: "The 12th-century burial place of the Komnenos emperors, with a terrace facing the Süleymaniye." }
  - { name: Fatih Mosque, aka: [Fatih Camii], is: mosque, area: Bazaar Quarter, at: [41.0197, 28.9499], fame: 2, minutes: 40, tags: [religion, history, local-life], setting: mixed, price: 0, hours: "09:00-17:30; Fr 14:30-17:30",
      why: "The tomb of Mehmed the Conqueror", about: "A large, busy complex on the site of the Church of the Holy Apostles.", tip: "On Wednesdays a market takes over the streets to the north." }
  - { name: Aqueduct of Valens, aka: [Bozdoğan Kemeri, Valens Aqueduct], is: landmark, area: Bazaar Quarter, at: [41.0160, 28.9555], fame: 2, minutes: 20, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Roman arches with buses beneath", about: "Nearly a kilometre of the fourth-century channel that brought water from Thrace." }
  - { name: Sokollu Mehmed Pasha Mosque, aka: [Sokollu Mehmet Paşa Camii], is: mosque, area: Sultanahmet, at: [41.0047, 28.9720], fame: 2, minutes: 25, tags: [architecture, art, religion], setting: indoor, price: 0, hours: "10:00-17:00; Fr 14:30-17:00", effort: moderate,
      why: "A wall of İznik tiles and no queue", about: "Sinan fitted this mosque and its school onto a steep slope below the Hippodrome in 1571." }
  - { name: Emirgan Park, aka: [Emirgan Korusu], is: park, area: Bebek, at: [41.1085, 29.0540], fame: 2, minutes: 80, tags: [nature, views], setting: outdoor, price: 0, hours: "07:00-21:00", kids: great, effort: moderate,
      why: "The centre of April's tulip festival", about: "A wooded hillside with ponds, playgrounds and three pavilions that serve tea." }
  - { name: Sakıp Sabancı Museum, aka: [Sakıp Sabancı Müzesi], is: gallery, area: Bebek, at: [41.1058, 29.0565], fame: 2, minutes: 90, tags: [art, views], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00; Jan 1 off",
      why: "Calligraphy in a Bosphorus villa", about: "A business family's mansion and garden, with Ottoman manuscripts and large loan exhibitions." }
  - { name: Yıldız Park, aka: [Yıldız Parkı], is: park, area: Beşiktaş, at: [41.0460, 29.0155], fame: 2, minutes: 65, tags: [nature], setting: outdoor, price: 0, hours: "08:00-20:00", effort: moderate, kids: great,
      why: "Woods and footbridges above the strait", about: "A steep imperial garden of streams and kiosks between Beşiktaş and Ortaköy." }
  - { name: Yıldız Palace, aka: [Yıldız Sarayı], is: palace, area: Beşiktaş, at: [41.0505, 29.0113], fame: 2, minutes: 100, tags: [history, architecture], setting: mixed, price: 2, hours: "Th-Tu 09:00-17:00; Jan 1 off", effort: moderate,
      why: "The hideaway of a wary sultan", about: "Abdülhamid II's hilltop compound, including his library and carpentry workshop." }
  - { name: Istanbul Naval Museum, aka: [Deniz Müzesi], is: museum, area: Beşiktaş, at: [41.0416, 29.0056], fame: 2, minutes: 65, tags: [history], setting: indoor, price: 2, hours: "Tu-Fr 09:00-17:00; Sa,Su 10:00-17:00; Jan 1 off", kids: great,
      why: "The sultans' gilded rowing barges", about: "A hall of state caiques, a 40-metre galley and part of the chain that once closed the Golden Horn." }
  - { name: Miniatürk, is: theme-park, area: Hasköy, at: [41.0595, 28.9487], fame: 2, minutes: 90, tags: [architecture, history], setting: outdoor, price: 2, hours: "09:00-18:00", kids: great, daylight: true,
      why: "Turkey's monuments at waist height", about: "More than a hundred scale models, with a small train and a playground." }
  - { name: Çamlıca Hill, aka: [Büyük Çamlıca Tepesi], is: viewpoint, area: Beylerbeyi, at: [41.0275, 29.0690], fame: 2, minutes: 50, tags: [views, nature], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Both continents from a tea garden", about: "A park some 260 metres above the strait, favoured by families and wedding photographers." }
  - { name: Çamlıca Mosque, aka: [Büyük Çamlıca Camii], is: mosque, area: Beylerbeyi, at: [41.0342, 29.0704], fame: 2, minutes: 45, tags: [religion, architecture, views], setting: mixed, price: 0, hours: "09:00-18:00; Fr 14:30-18:00",
      why: "The largest mosque in the country", about: "Opened in 2019 in classical Ottoman style, with six minarets visible from most of the city." }
  - { name: SALT Galata, aka: [Ottoman Bank Museum], is: gallery, area: Galata, at: [41.0238, 28.9735], fame: 2, minutes: 45, tags: [art, architecture, history], setting: indoor, price: 0, hours: "Tu-Sa 11:00-19:00; Su 11:00-18:00; Jan 1,May 1 off", kids: dull,
      why: "Exhibitions above the bank vaults", about: "The marble head office of the Ottoman Bank, across the street from the curling Camondo Stairs." }
  - { name: Kadife Street, aka: [Kadife Sokak, Barlar Sokağı], is: nightlife, area: Kadıköy, at: [40.9870, 29.0267], fame: 2, minutes: 90, tags: [nightlife, music], setting: mixed, price: 1, hours: "18:00-01:00", best: evening, kids: no,
      why: "Rock bars in old town houses", about: "A short street of pubs with back gardens, filled mostly by students.", tip: "Check the last ferry before you settle in." }
  - { name: Church of St Anthony of Padua, aka: [Sent Antuan Kilisesi], is: church, area: Beyoğlu, at: [41.0323, 28.9771], fame: 2, minutes: 20, tags: [religion, architecture], setting: indoor, price: 0, hours: "10:00-18:00; Su 13:00-17:00",
      why: "Venetian Gothic just off İstiklal", about: "The city's biggest Catholic church, where the future Pope John XXIII used to preach." }
  - { name: Arter, is: gallery, area: Beyoğlu, at: [41.0408, 28.9787], fame: 1, minutes: 80, tags: [art], setting: indoor, price: 2, hours: "Tu-Su 11:00-19:00; Jan 1 off", kids: dull,
      why: "Floors of installation and sound art", about: "The Koç foundation's contemporary collection, downhill from Taksim in Dolapdere." }
  - { name: Istanbul Military Museum, aka: [Harbiye Askerî Müzesi], is: museum, area: Beyoğlu, at: [41.0482, 28.9880], fame: 1, minutes: 100, tags: [history, music], setting: indoor, price: 2, hours: "We-Su 09:00-16:30; Jan 1 off",
      why: "Campaign tents and a janissary band", about: "Arms and armour in the academy where Atatürk trained, with concerts of marching music on some afternoons." }
  - { name: Arasta Bazaar, aka: [Arasta Çarşısı], is: shop, area: Sultanahmet, at: [41.0046, 28.9777], fame: 1, minutes: 30, tags: [shopping], setting: outdoor, price: 0, hours: "09:00-19:00",
      why: "Rugs and towels without the crush", about: "One row of shops in former stables behind the Blue Mosque." }
eateries:
  - { name: Çiya Sofrası, area: Kadıköy, at: [40.9893, 29.0245], cuisine: [turkish, anatolian], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan, halal], hours: "11:30-22:00",
      why: "Village recipes from all over Anatolia", tip: "Salads are charged by weight, and stews come in half portions." }
  - { name: Tarihi Sultanahmet Köftecisi, area: Sultanahmet, at: [41.0081, 28.9769], cuisine: [turkish, grill], price: 1, serves: [lunch, dinner], diets: [halal], hours: "11:00-22:00", kids: great,
      why: "Meatballs and bean salad since 1920", tip: "The original is at Divan Yolu 12, with Selim Usta on the sign." }
  - { name: Pandeli, area: Eminönü, at: [41.0171, 28.9712], cuisine: [turkish, ottoman], price: 3, serves: [lunch], hours: "Mo-Sa 11:30-18:00", book: advised,
      why: "Turquoise rooms over the bazaar gate" }
  - { name: Hamdi, aka: [Hamdi Restaurant], area: Eminönü, at: [41.0172, 28.9698], cuisine: [turkish, kebab], price: 3, serves: [lunch, dinner], hours: "12:00-23:00", book: advised,
      why: "Pistachio kebab with a harbour view", tip: "Ask for the top floor when you book." }
  - { name: Karaköy Lokantası, area: Galata, at: [41.0246, 28.9800], cuisine: [turkish, meze], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "Mo-Sa 12:00-16:00,18:00-23:30; Su 18:00-23:30", book: advised,
      why: "Home cooking by day, meze by night" }
  - { name: Karaköy Güllüoğlu, area: Galata, at: [41.0244, 28.9798], cuisine: [dessert], price: 1, serves: [breakfast, snack], diets: [vegetarian], hours: "08:00-23:00", kids: great,
      why: "Baklava by the portion since 1949" }
  - { name: Hacı Abdullah, aka: [Hacı Abdullah Lokantası], area: Beyoğlu, at: [41.0354, 28.9803], cuisine: [turkish, ottoman], price: 2, serves: [lunch, dinner], diets: [halal, vegetarian], hours: "12:00-22:00",
      why: "Lamb stews among jars of fruit" }
  - { name: Zübeyir Ocakbaşı, area: Beyoğlu, at: [41.0366, 28.9826], cuisine: [turkish, kebab], price: 2, serves: [lunch, dinner], hours: "12:00-23:30", book: advised,
      why: "Seats around a copper-hooded grill" }
  - { name: Asmalı Cavit, area: Beyoğlu, at: [41.0303, 28.9745], cuisine: [meze, turkish], price: 3, serves: [dinner], diets: [vegetarian], hours: "Mo-Sa 18:00-24:00", book: required, kids: dull,
      why: "An old-style tavern for a rakı night" }
  - { name: Mikla, area: Beyoğlu, at: [41.0311, 28.9741], cuisine: [turkish, fine-dining], price: 4, serves: [dinner], diets: [vegetarian], hours: "Mo-Sa 18:00-23:00", book: required, kids: no,
      why: "Anatolian tasting menus on a roof" }
  - { name: Şehzade Cağ Kebap, area: Eminönü, at: [41.0141, 28.9752], cuisine: [kebab], price: 2, serves: [lunch], diets: [halal], hours: "Mo-Sa 11:30-19:00",
      why: "Lamb from a horizontal spit" }
  - { name: Hafız Mustafa, aka: [Hafız Mustafa 1864], area: Eminönü, at: [41.0147, 28.9757], cuisine: [dessert, cafe], price: 2, serves: [breakfast, snack], diets: [vegetarian], hours: "08:00-24:00", kids: great,
      why: "Milk puddings opposite Sirkeci station" }
  - { name: Erzincanlı Ali Baba, aka: [Kuru Fasulyeci Ali Baba], area: Bazaar Quarter, at: [41.0157, 28.9624], cuisine: [turkish], price: 1, serves: [lunch], diets: [halal], hours: "11:00-18:00",
      why: "Beans and rice by the Süleymaniye" }
  - { name: Vefa Bozacısı, area: Bazaar Quarter, at: [41.0153, 28.9584], cuisine: [cafe], price: 1, serves: [snack], diets: [vegetarian, vegan], hours: "09:00-23:00",
      why: "Fermented millet in a shop of 1876" }
  - { name: Balıkçı Sabahattin, area: Sultanahmet, at: [41.0043, 28.9797], cuisine: [seafood, meze], price: 3, serves: [lunch, dinner], hours: "12:00-23:00", book: advised,
      why: "The day's fish in a wooden house", tip: "Agree the price of the fish before it is cooked." }
  - { name: Deraliye, area: Sultanahmet, at: [41.0090, 28.9762], cuisine: [ottoman], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-22:30", book: advised,
      why: "Dishes from the palace kitchen records" }
  - { name: Kanaat Lokantası, area: Üsküdar, at: [41.0257, 29.0168], cuisine: [turkish], price: 2, serves: [lunch, dinner], diets: [halal, vegetarian], hours: "11:00-22:00", kids: great,
      why: "Point at the pots, as since 1933", tip: "Bring cash, and leave room for the puddings." }
  - { name: Van Kahvaltı Evi, area: Beyoğlu, at: [41.0303, 28.9826], cuisine: [turkish, breakfast], price: 2, serves: [breakfast, lunch], diets: [vegetarian], hours: "08:00-16:30",
      why: "A breakfast that covers the table" }
  - { name: Forno Balat, area: Balat, at: [41.0305, 28.9497], cuisine: [turkish, pide], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "Tu-Su 11:00-20:30", kids: great,
      why: "Pide and lahmacun from a stone oven" }
  - { name: Karadeniz Döner Asım Usta, area: Beşiktaş, at: [41.0432, 29.0050], cuisine: [kebab], price: 2, serves: [lunch], diets: [halal], hours: "Mo-Sa 11:00-16:00",
      why: "One huge döner, sold until it is gone" }
dayTrips:
  - name: Büyükada
    aka: [Princes' Islands, Adalar, Prinkipo]
    at: [40.8747, 29.1283]
    by: ferry
    minutes: 105
    how: "Ferries leave Kabataş and Kadıköy about hourly. On the island, walk, hire a bicycle or take the electric minibus."
    about: "The largest of the Princes' Islands, with pine woods, timber villas and no private cars. Summer weekends are packed."
    sights:
      - { name: Büyükada mansions, aka: [Çankaya Caddesi], is: quarter, at: [40.8715, 29.1225], fame: 4, minutes: 75, tags: [architecture, local-life], setting: outdoor, price: 0, hours: "24/7", daylight: true,
          why: "Summer houses of the Ottoman rich", about: "A road of verandas and bougainvillea running west from the clock tower." }
      - { name: Aya Yorgi hill, aka: [Yücetepe, Monastery of St George Koudounas], is: hike, at: [40.8555, 29.1215], fame: 4, minutes: 100, tags: [views, religion, nature], setting: outdoor, price: 0, hours: "09:00-16:00", effort: hard,
          why: "A pilgrims' climb to a sea view", about: "A steep cobbled kilometre ends at a Greek monastery and a terrace café." }
      - { name: Dilburnu Nature Park, aka: [Dilburnu Tabiat Parkı], is: park, at: [40.8605, 29.1125], fame: 2, minutes: 50, tags: [nature, views], setting: outdoor, price: 1, hours: "09:00-18:00", kids: great,
          why: "A picnic headland under pines", about: "A tongue of woodland on the west coast, facing the island of Heybeliada." }
  - name: Bursa
    at: [40.1840, 29.0620]
    by: ferry
    minutes: 190
    around: taxi
    how: "Book an early BUDO fast ferry to Mudanya, then continue by bus or taxi. High winds can cancel sailings."
    about: "The first Ottoman capital, a silk town at the foot of Mount Uludağ."
    sights:
      - { name: Grand Mosque of Bursa, aka: [Bursa Ulu Camii], is: mosque, at: [40.1839, 29.0619], fame: 4, minutes: 40, tags: [religion, architecture], setting: indoor, price: 0, hours: "09:00-18:00; Fr 14:30-18:00",
          why: "Twenty domes and an indoor fountain", about: "A pillared hall of 1399 whose walls carry giant calligraphy." }
      - { name: Green Mosque and Tomb, aka: [Yeşil Cami, Yeşil Türbe], is: mosque, at: [40.1818, 29.0746], fame: 4, minutes: 55, tags: [art, architecture, religion], setting: indoor, price: 0, hours: "09:00-17:00; Fr 14:30-17:00",
          why: "Early Ottoman tiles in turquoise", about: "Mehmed I's mosque and mausoleum, decorated by craftsmen from Tabriz." }
      - { name: Koza Han, is: market, at: [40.1844, 29.0635], fame: 3, minutes: 50, tags: [shopping, history], setting: mixed, price: 0, hours: "Mo-Sa 09:00-19:00",
          why: "Silk scarves round a tea courtyard", about: "The inn of 1491 where silkworm cocoons were traded." }
    eateries:
      - { name: Kebapçı İskender, at: [40.1832, 29.0650], cuisine: [kebab], price: 2, serves: [lunch], diets: [halal], hours: "11:30-18:00",
          why: "The blue shop of the inventor's family" }
  - name: Edirne
    aka: [Adrianople]
    at: [41.6771, 26.5557]
    by: bus
    minutes: 210
    around: taxi
    how: "Coaches leave Esenler about hourly and take under three hours; a minibus covers the last stretch. Start early."
    about: "A former Ottoman capital near the Greek and Bulgarian borders, known for mosques and fried liver."
    sights:
      - { name: Selimiye Mosque, aka: [Selimiye Camii], is: mosque, at: [41.6781, 26.5594], fame: 4, minutes: 65, tags: [architecture, religion], setting: indoor, price: 0, hours: "09:00-17:30; Fr 14:30-17:30",
          why: "The work Sinan called his masterpiece", about: "A single dome on eight piers between four very slender minarets, finished in 1575." }
      - { name: Old Mosque of Edirne, aka: [Eski Cami], is: mosque, at: [41.6767, 26.5557], fame: 3, minutes: 25, tags: [religion, art], setting: indoor, price: 0, hours: "09:00-17:30; Fr 14:30-17:30",
          why: "Black lettering taller than a person", about: "A nine-domed hall of 1414 beside the covered market that paid for it." }
      - { name: Bayezid II Health Museum, aka: [Complex of Sultan Bayezid II], is: museum, at: [41.6856, 26.5442], fame: 3, minutes: 65, tags: [history, science], setting: mixed, price: 1, hours: "09:00-17:00",
          why: "A hospital that prescribed music", about: "Wards and a medical school of 1488 beside the river Tunca." }
